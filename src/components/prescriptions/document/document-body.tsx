import type {
  LabelledText,
  PrescriptionDocument,
} from '@loupe/domain/prescriptions/document/model';

import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { Paragraphs } from '../paragraphs';

/** What the practitioner wrote, without the letterhead and the signature. */
export function DocumentBody({ document }: { document: PrescriptionDocument }) {
  const { openingTexts, medicines, closingTexts } = document;
  return (
    <>
      <LabelledTexts texts={openingTexts} />
      {medicines.length > 0 && <Divider />}
      {medicines.map(({ number, product, directions }) => (
        <Row key={number} align="flex-start">
          <Text weight="bold">{`${number}.`}</Text>
          <Column fill>
            <Text weight="bold">{product}</Text>
            <Paragraphs texts={directions} />
          </Column>
        </Row>
      ))}
      {closingTexts.length > 0 && <Divider />}
      <LabelledTexts texts={closingTexts} />
    </>
  );
}

function LabelledTexts({ texts }: { texts: LabelledText[] }) {
  return texts.map(({ label, text }) => (
    <Column key={label}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Paragraphs texts={[text]} />
    </Column>
  ));
}
