import { isolateName } from '@loupe/domain/patients/format';
import {
  type PrescriptionDocument,
  RESPONSIBILITY_NOTICE,
} from '@loupe/domain/prescriptions/document/model';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, maxFontScales, radii, spacing } from '@/constants/theme';

import { DocumentBody } from './document-body';
import { SignatureBlock } from './signature-block';

/** The printed prescription's words, laid out to be read on a phone. */
export function DocumentView({ document }: { document: PrescriptionDocument }) {
  const { prescriber, credentials, patientName, patientDetails, date } = document;
  return (
    <Card role="article" tabIndex={0} aria-label="Prescription document" style={styles.page}>
      <Column style={styles.letterhead}>
        <Text variant="heading" color="accentDark" maxFontSizeMultiplier={maxFontScales.largeType}>
          {prescriber.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {[credentials, prescriber.clinicAddress].filter(Boolean).join('\n')}
        </Text>
      </Column>
      <Row wrap justify="space-between" style={styles.patient}>
        <Text>
          <Text weight="bold">{isolateName(patientName)}</Text>, {patientDetails}
        </Text>
        <Text>{date}</Text>
      </Row>
      <DocumentBody document={document} />
      <SignatureBlock document={document} />
      <Divider />
      <Text variant="caption" color="secondaryText">
        {RESPONSIBILITY_NOTICE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: radii.field },
  patient: { rowGap: 0 },
  letterhead: { paddingBottom: spacing.md, borderBottomWidth: 2, borderColor: colors.accent },
});
