// A ChoiceList in a sheet. The choice takes effect after the sheet closes.
import ChoiceList from './ChoiceList';
import Sheet from './Sheet';

export default function ChoiceSheet({ title, onChange, onClosed, ...listProps }) {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(closeSheet) => (
        <ChoiceList
          label={title}
          onChange={(value) => closeSheet(() => onChange(value))}
          {...listProps}
        />
      )}
    </Sheet>
  );
}
