import { dialAddress, t, type User } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';

/** Shows nothing for someone with no number. The number is spelt out, so that another phone can dial it. */
export function CallButton({ person }: { person: User | undefined }): ReactElement | null {
  const { run, error } = useAttempt(t('app.defects.cannotCall'));
  if (!person?.phone) return null;
  const { name, phone } = person;
  return (
    <>
      <Button
        kind="outline"
        icon="call"
        label={t('app.defects.call', { name, phone })}
        onPress={() => run(() => Linking.openURL(dialAddress(phone)))}
      />
      <Callout tone="caution" message={error} />
    </>
  );
}
