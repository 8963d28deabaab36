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

/** Matches the start of words. Matches in the displayed text come before those in the IANA name. */
export function searchTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const terms = splitWords(query);

  function matchesQuery(text: string): boolean {
    const words = splitWords(text);
    return terms.every((term) => words.some((word) => word.startsWith(term)));
  }

  const textMatches = options.filter(({ id, name }) =>
    matchesQuery(`${formatTimeZone(id)} ${name}`),
  );
  const idMatches = options.filter(({ id }) => matchesQuery(id));
  return [...new Set([...textMatches, ...idMatches])];
}

function splitWords(text: string): string[] {
  return splitSearchTerms(text.replace(/[/_-]/g, ' '));
}
