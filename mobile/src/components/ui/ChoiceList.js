// Rows for choosing one of `options` (`{ value, label, hint? }`).
import { View } from 'react-native';
import Icon from './Icon';
import Row from './Row';

export default function ChoiceList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          hint={option.hint}
          trailing={
            option.value === value && <Icon name="checkmark-circle" size="lg" color="amberInk" />
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
