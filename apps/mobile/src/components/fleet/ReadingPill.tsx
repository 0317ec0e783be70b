import { TONE_OF, t, type ReadingStatus } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import type { IconName } from '../controls/Icon';
import { Pill } from '../controls/Pill';

export const READING_ICONS: Record<ReadingStatus, IconName> = {
  ok: 'checkmark',
  advisory: 'warning',
  fail: 'close',
};

/** `label` is for a state that has words of its own, such as "Critical defect". */
export function ReadingPill({
  status,
  label,
}: {
  status: ReadingStatus | null;
  label?: string;
}): ReactElement {
  return status ? (
    <Pill
      label={label ?? t(`readingStatus.${status}`)}
      tone={TONE_OF[status]}
      icon={READING_ICONS[status]}
      isFilled
    />
  ) : (
    <Pill label={label ?? t('notMeasured')} tone="neutral" />
  );
}
