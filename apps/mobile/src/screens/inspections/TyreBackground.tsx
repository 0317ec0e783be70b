import { describeTyre, t } from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { Callout } from '../../components/controls/Callout';
import { Column } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { OpenOnTyre } from '../../components/fleet/OpenOnTyre';
import { useMe, useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';

interface Props {
  vehicleId: string;
  positionCode: string;
}

/** What is already known of the tyre that is about to be read. */
export const TyreBackground = memo(function TyreBackground({
  vehicleId,
  positionCode,
}: Props): ReactElement | null {
  const vehicle = useRecord(useWorkspace().vehicles, vehicleId);
  const { pressureUnit } = useMe().organisation;
  if (!vehicle) return null;
  const last = vehicle.tyres.find((tyre) => tyre.positionCode === positionCode);
  const isInLayout = vehicle.positions.some(({ code }) => code === positionCode);
  return (
    <Column gap={4}>
      <Callout tone="caution" message={isInLayout ? null : t('app.inspection.leftLayout')} />
      <Text variant="small" tone="neutral">
        {describeTyre(last, pressureUnit)}
      </Text>
      <OpenOnTyre vehicleId={vehicleId} positionCode={positionCode} />
    </Column>
  );
});
