import { capitalizeText } from '@loupe/domain/text/capitalize';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import type { TextFieldProps } from '@/components/ui/text-field';
import { colors } from '@/constants/theme';

import { ClinicalTextField } from '../clinical-text-field';

type ChoiceFieldProps = PropsWithChildren<{
  label: string;
  value: string;
  choices: string[];
  /** Values that a chip among `children` stands for. */
  otherChoices?: string[];
  inputProps: Partial<TextFieldProps>;
  onChange: (value: string) => void;
}>;

/** Chips for the usual wordings, none of them preselected, and a field for any other. */
export function ChoiceField(props: ChoiceFieldProps) {
  const { label, value, choices, otherChoices = [], inputProps, onChange, children } = props;
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = value !== '' && ![...choices, ...otherChoices].includes(value);
  const fieldProps = { ...inputProps, value, onChangeText: onChange };
  if (choices.length === 0) return <ClinicalTextField {...fieldProps} label={label} />;

  function selectChoice(choice: string) {
    setIsTyping(false);
    onChange(choice);
  }

  return (
    <Column gap="sm">
      <Field label={label}>
        <Row wrap role="radiogroup" aria-label={`${label} choices`}>
          {choices.map((choice) => (
            <Chip
              key={choice}
              label={capitalizeText(choice)}
              isSelected={choice === value}
              onPress={() => selectChoice(choice)}
            />
          ))}
          {children}
          {!isTyping && !isCustom && (
            <IconButton
              icon="pencil"
              variant="plain"
              style={styles.typeButton}
              label={`Type the ${label.toLowerCase()}`}
              onPress={() => setIsTyping(true)}
            />
          )}
        </Row>
      </Field>
      {(isTyping || isCustom) && (
        <ClinicalTextField
          {...fieldProps}
          label={`Other ${label.toLowerCase()}`}
          autoFocus={isTyping}
          // Keeps the field open when what is typed so far equals a chip, as "14" does in "140".
          onFocus={() => setIsTyping(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  typeButton: { backgroundColor: colors.field },
});
