import type { ReactElement } from 'react';
import { RADIUS, TARGET, TYPE, useIsDark, usePalette } from '../../theme';
import type { DateChoiceProps } from './DateChoice';

/** The browser's own date field, which opens the system's calendar. */
export function DateChoice({ label, date, onChange }: DateChoiceProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TARGET,
        padding: '0 12px',
        border: `1px solid ${palette.neutral.shape}`,
        borderRadius: RADIUS.field,
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
        color: palette.words,
        background: palette.card,
        colorScheme: useIsDark() ? 'dark' : 'light',
      }}
    />
  );
}
