import { t, type Vehicle } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Question } from '../../components/controls/Sheet';
import { useAttempt } from '../../hooks/useAttempt';
import { useWorkspace } from '../../providers/workspace';

export function DeleteVehicle({
  vehicle,
  onDeleted,
}: {
  vehicle: Vehicle;
  onDeleted: () => void;
}): ReactElement {
  const workspace = useWorkspace();
  const { run, error } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): void => run(() => workspace.removeVehicle(vehicle.id).then(onDeleted));
  return (
    <>
      <Button
        kind="outline"
        tone="danger"
        icon="trash-outline"
        label={t('app.vehicles.form.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          title={t('app.vehicles.form.deleteTitle', { registration: vehicle.registration })}
          help={t('app.vehicles.form.deleteHelp')}
          answers={[{ label: t('app.vehicles.form.deleteConfirm'), tone: 'danger', onPress: remove }]}
          onClose={() => setIsAsking(false)}
        >
          <Callout message={error} />
        </Question>
      )}
    </>
  );
}
