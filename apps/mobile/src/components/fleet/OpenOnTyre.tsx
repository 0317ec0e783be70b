import { TONE_OF, defectSummary, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { usePalette } from '../../theme';
import { Icon } from '../controls/Icon';
import { Row } from '../controls/Layout';
import { Text } from '../controls/Text';

/** A line for each unresolved defect on one tyre, worst first. */
export function OpenOnTyre({
  vehicleId,
  positionCode,
}: {
  vehicleId: string;
  positionCode: string;
}): ReactElement[] {
  const palette = usePalette();
  return useUnresolvedOn(vehicleId)
    .filter((defect) => defect.positionCode === positionCode)
    .map((defect) => {
      const tone = defect.severity === 'low' ? 'neutral' : TONE_OF[defect.severity];
      return (
        <Row key={defect.id} gap={6}>
          <Icon name="flag" color={palette[tone].ink} size={16} />
          <Text variant="label" tone={tone} numberOfLines={3}>
            {t('app.vehicles.detail.openOnTyre', {
              severity: t(`severity.${defect.severity}`),
              what: defectSummary(defect),
            })}
          </Text>
        </Row>
      );
    });
}
