import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { useIsGrounded } from '../../hooks/useDefects';
import { Pill } from '../controls/Pill';

/** Shows while the vehicle has an unresolved critical defect. Any children show otherwise. */
export function DoNotDrive({
  vehicleId,
  children,
}: {
  vehicleId: string;
  children?: ReactNode;
}): ReactElement {
  return useIsGrounded(vehicleId) ? (
    <Pill label={t('doNotDrive')} tone="danger" icon="hand-left" isFilled />
  ) : (
    <>{children}</>
  );
}
