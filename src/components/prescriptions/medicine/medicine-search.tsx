import { BLANK_LINE } from '@loupe/domain/prescriptions/editing';
import { formatProduct, listDirections } from '@loupe/domain/prescriptions/medicine-line';
import { type MedicineLine, TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';
import {
  buildSearchIndex,
  buildVocabularyIndex,
  searchProducts,
} from '@loupe/domain/prescriptions/vocabulary/search';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { usePrescriptionLibrary } from '@/data/prescriptions/library';

const MAX_PAST_LINE_COUNT = 10;
const MAX_PRODUCT_COUNT = 20;

type MedicineSearchProps = { onChoose: (line: MedicineLine) => void };

export function MedicineSearch({ onChoose }: MedicineSearchProps) {
  const [query, setQuery] = useState('');
  // The sheet stays at full height, so the field does not move as the results change.
  const minHeight = useWindowDimensions().height;

  const name = query.trim();
  // A keystroke is painted before its results are.
  const searchedName = useDeferredValue(name);

  return (
    <Column gap="md" style={{ minHeight }}>
      <SearchField
        autoFocus
        // What is typed can become the name of a medicine.
        autoCapitalize="sentences"
        label="Search medicines"
        placeholder="Type any name"
        maxLength={TEXT_LIMITS.name}
        value={query}
        onChangeText={setQuery}
      />
      <SearchResults name={searchedName} onChoose={onChoose} />
      {name ? (
        <TextButton
          label={`Add “${name}” as typed`}
          icon="add"
          onPress={() => onChoose({ ...BLANK_LINE, name })}
        />
      ) : null}
    </Column>
  );
}

type SearchResultsProps = MedicineSearchProps & { name: string };

const SearchResults = memo(function SearchResults({ name, onChoose }: SearchResultsProps) {
  const pastLines = usePrescriptionLibrary().data?.pastLines;
  const pastLineIndex = useMemo(() => buildSearchIndex(pastLines ?? []), [pastLines]);
  const [vocabularyIndex] = useState(buildVocabularyIndex);
  const products = name ? searchProducts(vocabularyIndex, name).slice(0, MAX_PRODUCT_COUNT) : [];
  const matchingLines = searchProducts(pastLineIndex, name).slice(0, MAX_PAST_LINE_COUNT);
  if (products.length + matchingLines.length === 0) {
    return (
      <Text color="secondaryText">
        {name
          ? 'No match. Check the spelling, or add it as typed.'
          : 'The medicines that you prescribe appear here, to add again in one tap.'}
      </Text>
    );
  }

  return (
    <>
      <ResultGroup title="You have prescribed" lines={matchingLines} onChoose={onChoose} />
      <ResultGroup
        title="Medicines"
        lines={products.map((product) => ({ ...BLANK_LINE, ...product }))}
        onChoose={onChoose}
      />
    </>
  );
});

type ResultGroupProps = MedicineSearchProps & { title: string; lines: MedicineLine[] };

function ResultGroup({ title, lines, onChoose }: ResultGroupProps) {
  if (lines.length === 0) return null;
  return (
    <Column>
      <Text role="heading" aria-level={3} variant="small" weight="semibold" color="accentDark">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Column key={index}>
          <ListRow
            title={formatProduct(line)}
            subtitle={listDirections(line).join('\n')}
            trailing={<Icon name="add-circle-outline" size={24} color="accent" />}
            onPress={() => onChoose(line)}
          />
          <Divider />
        </Column>
      ))}
    </Column>
  );
}
