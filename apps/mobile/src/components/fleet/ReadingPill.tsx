import { TONE_OF, t, type ReadingStatus } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import type { IconName } from '../controls/Icon';
import { Pill } from '../controls/Pill';

export const READING_ICONS: Record<ReadingStatus, IconName> = {
  ok: 'checkmark',
  advisory: 'warning',
  fail: 'close',
};

export function ReadingPill({ status }: { status: ReadingStatus | null }): ReactElement {
  return status ? (
    <Pill label={t(`readingStatus.${status}`)} tone={TONE_OF[status]} icon={READING_ICONS[status]} isFilled />
  ) : (
    <Pill label={t('notMeasured')} tone="neutral" />
  );
}
