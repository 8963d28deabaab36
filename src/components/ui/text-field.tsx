import { type ReactNode, type Ref, use, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { colors, sizes, spacing, typography } from '@/constants/theme';

import { Field, type FieldProps, fieldStyles } from './field';
import { useMaxFontScale } from './font-scale-limit';
import { InsideSheetContext } from './sheet-content';
import { SheetTextInput } from './sheet-text-input';
import { Row } from './stack';

export type TextFieldProps = TextInputProps &
  FieldProps & { leading?: ReactNode; trailing?: ReactNode; ref?: Ref<TextInput> };

/** A multiline input grows with its text on a phone. A browser needs this style to do the same. */
export const GROWING_INPUT_STYLE = Platform.select({
  web: { fieldSizing: 'content' } as TextStyle,
});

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
      <Row
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={maxFontScale}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, GROWING_INPUT_STYLE],
            style,
          ]}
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
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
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
  multiline: { minHeight: 96, paddingVertical: spacing.lg, textAlignVertical: 'top' },
});
