import { MINUTE_MS } from '@loupe/domain/time/durations';
import type { CSSProperties } from 'react';

import { Field } from '@/components/ui/field';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import type { TimeFieldProps } from './time-picker-options';

/** The browser's own time input. It reports NaN while the time is incomplete. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  return (
    <Field label={label}>
      <input
        type="time"
        aria-label={label}
        value={formatInputValue(value)}
        onChange={({ target }) => onChange(target.valueAsNumber / MINUTE_MS)}
        style={INPUT_STYLE}
      />
    </Field>
  );
}

/** "18:20" for 1100. */
function formatInputValue(minuteOfDay: number): string {
  if (Number.isNaN(minuteOfDay)) return '';
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  paddingInline: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.field,
  outlineColor: colors.accent,
  backgroundColor: colors.field,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
