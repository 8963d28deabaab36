import { normalizeSearchText, splitSearchTerms } from '../../text/search';
import type { Product } from '../medicine-line';
import { MEDICINES } from './medicines';

type SearchEntry<Item> = { item: Item; text: string };

/** Each normalized name of a medicine, mapped to all of its names. */
const SYNONYMS = new Map(
  MEDICINES.flatMap(({ names }) => {
    const normalizedNames = names.map(normalizeSearchText);
    return normalizedNames.map((name) => [name, normalizedNames] as const);
  }),
);

function listNames(name: string): string[] {
  const normalizedName = normalizeSearchText(name);
  return SYNONYMS.get(normalizedName) ?? [normalizedName];
}

/** Equal for two names of one medicine, such as "Aciclovir" and "acyclovir". */
export function getMedicineKey(name: string): string {
  return listNames(name).join('|');
}

/** Splits at punctuation and between a number and its unit, so that "10mg" finds "10 mg". */
function splitWords(text: string): string[] {
  return splitSearchTerms(text.replace(/[+/()-]/g, ' ').replace(/(\p{Nd})(\p{L})/gu, '$1 $2'));
}

export function buildSearchIndex<Item extends Product>(items: Item[]): SearchEntry<Item>[] {
  return items.map((item) => {
    const words = splitWords([...listNames(item.name), item.strength, item.form].join(' '));
    return { item, text: ` ${words.join(' ')}` };
  });
}

export function buildVocabularyIndex(): SearchEntry<Product>[] {
  return buildSearchIndex(MEDICINES.flatMap(({ products }) => products));
}

/**
 * The items in which every word of `query` starts a word. Those whose name starts with the query
 * come first, and the order of `index` decides the rest. A blank query matches every item.
 */
export function searchProducts<Item>(index: SearchEntry<Item>[], query: string): Item[] {
  const prefixes = splitWords(query).map((word) => ` ${word}`);
  const getRank = ({ text }: SearchEntry<Item>) => (text.startsWith(prefixes[0] ?? '') ? 0 : 1);
  return index
    .filter(({ text }) => prefixes.every((prefix) => text.includes(prefix)))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ item }) => item);
}
