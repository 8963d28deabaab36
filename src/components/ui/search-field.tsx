import { Icon } from './icon';
import { TextField, type TextFieldProps } from './text-field';

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      leading={<Icon name="search" color="secondaryText" />}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
