import { parseCodeInput } from '@loupe/domain/auth/code-input';
import { CODE_LENGTH } from '@loupe/domain/auth/schemas';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, typography } from '@/constants/theme';

type CodeInputProps = { code: string; hasError: boolean; onChange: (code: string) => void };

/** One real input lies over the six cells, so that paste, autofill and screen readers all work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              hasError && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        aria-invalid={hasError}
        value={code}
        // No `maxLength`: it would truncate a pasted text message before it is parsed.
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontSize: typography.body.fontSize,
    color: colors.transparent,
    // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
    opacity: 0.02,
  },
});
