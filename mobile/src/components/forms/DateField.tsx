import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { Field, useInputStyle } from './Field';

type Props = Pick<DateTimeInputProps, 'label' | 'value' | 'onChange'> & {
  error?: string;
  hint?: string | false;
};

export function DateField({ error, hint, ...input }: Props) {
  return (
    <Field label={input.label} error={error} hint={hint}>
      <DateTimeInput mode="date" {...input} style={useInputStyle(error)} />
    </Field>
  );
}
