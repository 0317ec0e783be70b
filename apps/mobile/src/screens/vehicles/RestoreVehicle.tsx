import { t, type Vehicle } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Callout } from '../../components/controls/Callout';
import { Question } from '../../components/controls/Sheet';
import { useAttempt } from '../../hooks/useAttempt';
import { useWorkspace } from '../../providers/workspace';

interface Props {
  vehicle: Vehicle;
  onRestored: () => void;
  onClose: () => void;
}

/** Offers the archived vehicle that has the registration just typed. It needs the server. */
export function RestoreVehicle({ vehicle: { id, registration }, onRestored, onClose }: Props): ReactElement {
  const workspace = useWorkspace();
  const { run, error } = useAttempt();
  async function restore(): Promise<void> {
    await workspace.api.restoreVehicle({ params: { id } });
    await workspace.refresh();
    onRestored();
  }
  return (
    <Question
      title={t('vehicleForm.archivedTitle', { registration })}
      help={t('vehicleForm.archivedHelp')}
      answers={[{ label: t('vehicleForm.restore'), onPress: () => run(restore) }]}
      onClose={onClose}
    >
      <Callout message={error} />
    </Question>
  );
}
