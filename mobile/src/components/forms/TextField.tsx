import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { GuardedInput } from '../taps/GuardedInput';
import { IsLiveContext } from '../taps/useTap';
import { Field, type FieldProps, useInputStyle } from './Field';

/** No `maxLength`: it would cut a paste short without a word, and it counts code units. */
export function TextField({
  label,
  error,
  hint,
  style,
  onSubmitEditing,
  ...input
}: FieldProps & TextInputProps) {
  const inputStyle = useInputStyle(error);
  const isLive = use(IsLiveContext);
  return (
    <Field label={label} error={error} hint={hint}>
      <GuardedInput>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoComplete="off"
          style={[inputStyle, style]}
          onSubmitEditing={onSubmitEditing && ((event) => isLive() && onSubmitEditing(event))}
          {...input}
        />
      </GuardedInput>
    </Field>
  );
}
