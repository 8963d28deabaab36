import { splitSearchTerms } from '../text/search';
import type { TimeZoneOption } from './schemas';

// ICU, and so Node and many phones, still identifies these zones by a city's former name.
const CURRENT_CITY_NAMES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Faeroe: 'Faroe',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
};

/** "New York" for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return CURRENT_CITY_NAMES[city] ?? city;
}

/** Ranks whole words of the displayed text first, then its prefixes, then those of the IANA name. */
export function searchTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const terms = splitWords(query);
  const hasWords = (words: string[]) => terms.every((term) => words.includes(term));
  const hasPrefixes = (words: string[]) =>
    terms.every((term) => words.some((word) => word.startsWith(term)));

  const wordMatches: TimeZoneOption[] = [];
  const prefixMatches: TimeZoneOption[] = [];
  const idMatches: TimeZoneOption[] = [];
  for (const option of options) {
    const displayedWords = splitWords(`${formatTimeZone(option.id)} ${option.name}`);
    if (hasWords(displayedWords)) wordMatches.push(option);
    else if (hasPrefixes(displayedWords)) prefixMatches.push(option);
    else if (hasPrefixes(splitWords(option.id))) idMatches.push(option);
  }
  return [...wordMatches, ...prefixMatches, ...idMatches];
}

function splitWords(text: string): string[] {
  return splitSearchTerms(text.replace(/[/_-]/g, ' '));
}
