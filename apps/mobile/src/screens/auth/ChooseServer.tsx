import { readAppLink, t, type AppLink } from '@fleet-tyres/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Field } from '../../components/controls/Field';
import { Text } from '../../components/controls/Text';
import { isAllowedServer, serverName } from '../../forms/server-form';
import { useAttempt } from '../../hooks/useAttempt';

interface Props {
  /** The server to confirm. With none, the user is asked for an address. */
  offered: string | null;
  /** The only server that this build can use. */
  fixed: string | null;
  onOffer: (link: AppLink) => void;
  onConfirm: () => Promise<void>;
  onDecline: () => void;
  /** Absent when there is no server to go back to. */
  onCancel?: () => void;
}

function refusalOf(offered: string, fixed: string | null): string | null {
  if (fixed !== null) return t('app.join.fixed', { host: serverName(fixed) });
  return isAllowedServer(offered) ? null : t('app.join.notEncrypted');
}

/** Android's Back would otherwise reach the screens beneath. */
function useBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

export function ChooseServer({
  offered,
  fixed,
  onOffer,
  onConfirm,
  onDecline,
  onCancel,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [typingError, setTypingError] = useState<string>();
  const { run, isBusy, error } = useAttempt();
  useBack(offered === null ? onCancel : onDecline);

  if (offered !== null) {
    const refusal = refusalOf(offered, fixed);
    return (
      <>
        <Text tone="neutral">{t(refusal ? 'app.join.linkIsFor' : 'app.join.question')}</Text>
        <Text variant="title">{serverName(offered)}</Text>
        {!refusal && <Text>{t('app.join.caution')}</Text>}
        <Callout message={refusal ?? error} />
        {!refusal && <Button label={t('app.join.connect')} isBusy={isBusy} onPress={() => run(onConfirm)} />}
        <Button kind="plain" label={t('app.cancel')} onPress={onDecline} />
      </>
    );
  }

  const submit = (): void => {
    const link = readAppLink(typed);
    const problem = link ? refusalOf(link.server, null) : t('app.join.notAnAddress');
    setTypingError(problem ?? undefined);
    if (link && !problem) onOffer(link);
  };
  return (
    <>
      <Text tone="neutral">{t('app.join.intro')}</Text>
      <Field
        label={t('app.join.address')}
        value={typed}
        error={typingError}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('app.join.continue')} onPress={submit} />
      {onCancel && <Button kind="plain" label={t('app.cancel')} onPress={onCancel} />}
    </>
  );
}
