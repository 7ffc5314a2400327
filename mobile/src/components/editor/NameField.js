// A text field for a proper name, which the keyboard capitalises and does not correct.
import { TextField } from '../ui';

export default function NameField(fieldProps) {
  return <TextField autoCapitalize="words" autoCorrect={false} {...fieldProps} />;
}
