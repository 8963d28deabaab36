import type { TimeZoneOption } from '@loupe/domain/profile/schemas';

// Intl accepts these ambiguous names, and reads BST as Bangladesh's time.
const ZONE_ABBREVIATION = /^(?!UTC|GMT)[a-z]{3}$/i;

// Cached because it constructs over 400 Intl formatters.
let timeZones: TimeZoneOption[] | undefined;

/** The server supplies this list because Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZones(): TimeZoneOption[] {
  timeZones ??= [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((id) => ({
    id,
    name: getZoneName(id),
  }));
  return timeZones;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return !ZONE_ABBREVIATION.test(timeZone);
  } catch {
    return false;
  }
}

function getZoneName(timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}
