import { t } from '@fleet-tyres/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { Toggle } from '../../components/controls/Toggle';
import { canLock, unlock } from '../../device/biometrics';
import { askForLocation, locationPermission } from '../../device/location';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';

export function PhoneSettings(): ReactElement {
  const workspace = useWorkspace();
  const { isLockOn } = useLive(workspace.preferences);
  const { run, error } = useAttempt();
  // Both can change in the phone's settings, so they are read again on each return to this tab or the app.
  const { data: phone, refetch } = useQuery({
    queryKey: ['phone-settings'],
    queryFn: async () => ({ hasBiometrics: await canLock(), location: await locationPermission() }),
    enabled: useIsFocused(),
  });

  // The lock goes on only after it has been seen to open.
  const setLock = async (isOn: boolean): Promise<void> => {
    if (!isOn || (await unlock(t('app.lock.prompt')))) await workspace.setPreferences({ isLockOn: isOn });
  };
  return (
    <Card>
      {(isLockOn || phone?.hasBiometrics) && (
        <Toggle label={t('app.account.lock')} isOn={isLockOn} onChange={(isOn) => run(() => setLock(isOn))} />
      )}
      <Callout message={error} />
      <Fact
        label={t('app.account.location')}
        value={phone ? t(`app.account.permission.${phone.location}`) : '…'}
      />
      {phone?.location === 'undetermined' && (
        <Button
          kind="outline"
          label={t('app.account.allowLocation')}
          onPress={() => run(() => askForLocation().then(() => refetch()))}
        />
      )}
      {phone?.location === 'denied' && (
        <Text variant="small" tone="neutral">
          {t('app.account.locationDeniedHelp')}
        </Text>
      )}
    </Card>
  );
}
