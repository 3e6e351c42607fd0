import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useInputStyle } from './Field';

/** No `maxLength`: it would cut a paste short without a word, and it counts code units. */
export function TextField({ label, error, hint, style, ...input }: FieldProps & TextInputProps) {
  const inputStyle = useInputStyle(error);
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoComplete="off"
        style={[inputStyle, style]}
        {...input}
      />
    </Field>
  );
}
