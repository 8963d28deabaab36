import { applyRewrite, findNotationIssues } from '@loupe/domain/prescriptions/notation';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';

const MAX_VISIBLE_ISSUE_COUNT = 3;

type ClinicalTextFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
};

/** A text field that offers a one-tap rewrite of error-prone notation. */
export function ClinicalTextField(props: ClinicalTextFieldProps) {
  const { value, onChangeText } = props;
  const issues = findNotationIssues(value).slice(0, MAX_VISIBLE_ISSUE_COUNT);
  return (
    <Column gap="sm">
      {/* The keyboard's autocorrect turns one medicine's name into another word. */}
      <TextField autoCorrect={false} {...props} />
      {issues.map((issue) => (
        <Notice
          key={issue.index}
          tone="caution"
          icon="warning"
          title={`“${issue.notation}” ${issue.risk}.`}
        >
          <Row wrap style={styles.rewrites}>
            {issue.rewrites.map((rewrite) => (
              <Button
                variant="inverse"
                size="compact"
                key={rewrite}
                label={`Write “${rewrite}”`}
                onPress={() => onChangeText(applyRewrite(value, issue, rewrite))}
              />
            ))}
          </Row>
        </Notice>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rewrites: { marginTop: spacing.sm },
});
