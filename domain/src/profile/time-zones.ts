import { normalizeSearchText, splitSearchTerms } from '../text/search';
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

/** Matches the city, the zone's name and its IANA name. Whole-word matches come first. */
export function searchTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const terms = splitSearchTerms(replaceSeparators(query));
  const wordMatches: TimeZoneOption[] = [];
  const partialMatches: TimeZoneOption[] = [];
  for (const option of options) {
    const { id, name } = option;
    const text = normalizeSearchText(replaceSeparators(`${formatTimeZone(id)} ${name} ${id}`));
    if (terms.every((term) => text.split(' ').includes(term))) wordMatches.push(option);
    else if (terms.every((term) => text.includes(term))) partialMatches.push(option);
  }
  return [...wordMatches, ...partialMatches];
}

function replaceSeparators(text: string): string {
  return text.replace(/[/_-]/g, ' ');
}
