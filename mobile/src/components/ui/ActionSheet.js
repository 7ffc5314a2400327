// A sheet of `actions` (`{ icon, label, hint?, onSelect }`). An action runs after the sheet closes.
import Row from './Row';
import Sheet from './Sheet';

export default function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {(closeSheet) =>
        actions.map(({ onSelect, ...rowProps }) => (
          <Row key={rowProps.label} isLarge onPress={() => closeSheet(onSelect)} {...rowProps} />
        ))
      }
    </Sheet>
  );
}
