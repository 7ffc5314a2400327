// A labelled text input bound to the form field `name`. `children` appear under the input.
import { useController } from 'react-hook-form';
import FormField from './FormField';
import Input from './Input';

export default function TextField({ control, name, label, children, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FormField label={label} error={fieldState.error}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
      {children}
    </FormField>
  );
}
