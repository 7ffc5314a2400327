// A sheet for choosing one of `options` (`{ value, label, hint? }`).
import { View } from 'react-native';
import Icon from './Icon';
import Row from './Row';
import Sheet from './Sheet';

export default function ChoiceSheet({ options, value, onChange, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <View role="radiogroup" aria-label={sheetProps.title}>
          {options.map((option) => (
            <Row
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              hint={option.hint}
              trailing={option.value === value && <Icon name="checkmark" color="amberInk" />}
              onPress={() => closeSheet(() => onChange(option.value))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
