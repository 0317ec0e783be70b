import { formatPressure, formatTreads, t, type Reading } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useLive';
import { Fact } from '../controls/Card';

export function ReadingFigures({
  reading,
}: {
  reading: Pick<Reading, 'treadMm' | 'pressureKpa' | 'tags'>;
}): ReactElement {
  const { pressureUnit } = useMe().organisation;
  const { treadMm, pressureKpa, tags } = reading;
  return (
    <>
      <Fact label={t('app.inspection.tread')} value={treadMm ? formatTreads(treadMm) : t('notMeasured')} />
      <Fact
        label={t('app.inspection.pressure')}
        value={pressureKpa === null ? t('notMeasured') : formatPressure(pressureKpa, pressureUnit)}
      />
      {tags.length > 0 && (
        <Fact label={t('app.inspection.condition')} value={tags.map((tag) => t(`tag.${tag}`)).join(', ')} />
      )}
    </>
  );
}
