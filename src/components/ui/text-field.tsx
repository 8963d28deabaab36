import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { Field, type FieldProps } from './field';
import { useMaxFontScale } from './font-scale-limit';
import { InsideSheetContext } from './sheet-content';
import { SheetTextInput } from './sheet-text-input';

export type TextFieldProps = TextInputProps &
  FieldProps & { leading?: ReactNode; trailing?: ReactNode; ref?: Ref<TextInput> };

/** `maxLength` never reaches the native input, which would silently truncate pasted text. */
function getLengthError(value = '', maxLength = Infinity): string | undefined {
  const { length } = value.trim();
  return length > maxLength
    ? `Use at most ${maxLength} characters. This has ${length}.`
    : undefined;
}

export function TextField({ maxLength, error: validationError, ...props }: TextFieldProps) {
  const { label, hint, leading, trailing, style, onFocus, onBlur, ...inputProps } = props;
  const error = getLengthError(inputProps.value, maxLength) ?? validationError;
  const [isFocused, setIsFocused] = useState(false);
  const maxFontScale = useMaxFontScale();
  const Input = use(InsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    // A line height would push a single-line input's text off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
