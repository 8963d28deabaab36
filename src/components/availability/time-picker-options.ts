import { MINUTE_MS } from '@loupe/domain/time/durations';

const REFERENCE_MIDNIGHT = Date.UTC(2001, 0, 1);

export type TimeFieldProps = {
  label: string;
  /** Minutes after midnight. */
  value: number;
  onChange: (minuteOfDay: number) => void;
};

/** The native picker works on instants. In UTC, no clock change on the device can shift a time. */
export function createTimePickerOptions({ value, onChange }: TimeFieldProps) {
  return {
    mode: 'time',
    minuteInterval: 5,
    timeZoneName: 'UTC',
    value: new Date(REFERENCE_MIDNIGHT + value * MINUTE_MS),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
  } as const;
}
