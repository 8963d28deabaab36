import type { TimeZoneOption } from '@loupe/domain/profile/schemas';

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

function getZoneName(timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}
