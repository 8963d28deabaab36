import { applyRewrite, findNotationIssues } from '@loupe/domain/prescriptions/notation';

import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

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
          <Row wrap gap="md">
            {issue.rewrites.map((rewrite) => (
              <TextButton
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
