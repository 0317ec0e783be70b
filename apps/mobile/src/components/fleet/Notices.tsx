import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { Notice } from '../../sync/contract';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Row } from '../controls/Layout';

function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const way = (label: string, onPress: () => void): ReactElement => (
    <Button grow kind="outline" tone="caution" label={label} onPress={onPress} />
  );
  const existingId = notice.kind === 'registrationClash' ? notice.existingVehicleId : null;
  return (
    <Callout tone="caution" message={notice.message}>
      <Row wrap>
        {notice.kind === 'tooLate' &&
          way(t('app.outbox.openDefect'), () => navigation.navigate('DefectDetail', { id: notice.defectId }))}
        {notice.kind === 'vehicleConflict' &&
          way(t('app.outbox.openVehicle'), () =>
            navigation.navigate('VehicleDetail', { id: notice.vehicleId }),
          )}
        {notice.kind === 'registrationClash' ? (
          <>
            {way(t('app.outbox.changeRegistration'), () =>
              navigation.navigate('VehicleForm', { id: notice.vehicleId }),
            )}
            {existingId &&
              way(t('app.outbox.useExisting'), () =>
                run(() => workspace.switchToExistingVehicle(notice.vehicleId, existingId)),
              )}
          </>
        ) : (
          way(t('app.dismiss'), () => run(() => workspace.dismissNotice(notice.id)))
        )}
      </Row>
      <Callout message={error} />
    </Callout>
  );
}

/** What the user must know about their sent work, each with its way out. */
export function Notices(): ReactElement[] {
  return useLive(useWorkspace().notices).map((notice) => <NoticeCard key={notice.id} notice={notice} />);
}
