import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fieldStyles } from '@/components/ui/field';
import { useMaxFontScale } from '@/components/ui/font-scale-limit';
import { GROWING_INPUT_STYLE } from '@/components/ui/text-field';
import { colors, radii, sizes, typography } from '@/constants/theme';

const BORDER_WIDTH = 1;
const MAX_EXTRA_LINE_COUNT = 4;
const { lineHeight } = typography.body;

/** One line high, and grows with its text before it scrolls. */
export function ComposerInput(props: Pick<TextInputProps, 'value' | 'onChangeText'>) {
  const [isFocused, setIsFocused] = useState(false);
  const maxFontScale = useMaxFontScale();
  return (
    <TextInput
      multiline
      aria-label="Message"
      placeholder="Message"
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={maxFontScale}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[fieldStyles.frame, styles.input, isFocused && fieldStyles.focused]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget + MAX_EXTRA_LINE_COUNT * lineHeight,
    paddingVertical: (sizes.touchTarget - lineHeight) / 2 - BORDER_WIDTH,
    borderRadius: radii.card,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...GROWING_INPUT_STYLE,
  },
});
