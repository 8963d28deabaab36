import { TextField, type TextFieldProps } from '@/components/ui/text-field';

/** Shows an error past `maxLength`. The native limit would silently truncate pasted text. */
export function LimitedTextField({ maxLength = Infinity, ...props }: TextFieldProps) {
  const length = props.value?.trim().length ?? 0;
  const lengthError = `Use at most ${maxLength} characters. This has ${length}.`;
  return <TextField {...props} error={length > maxLength ? lengthError : props.error} />;
}
