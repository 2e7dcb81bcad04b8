import { type ReactElement, useState } from 'react';

import { MIN_TARGET_SIZE, RADIUS, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { DateFieldProps } from './date-field-props';
import { FONT_FAMILY } from './themed-text';

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  // Holds an incomplete date while it is typed.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      required
      min="1900-01-01"
      max="2199-12-31"
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
      style={{
        height: MIN_TARGET_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: RADIUS.md,
        background: colors.control,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILY,
        fontSize: TYPOGRAPHY.body.fontSize,
      }}
    />
  );
}
