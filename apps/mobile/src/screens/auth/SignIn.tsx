import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Field } from '../../components/controls/Field';
import { Text } from '../../components/controls/Text';
import { useSignIn } from '../../hooks/useSignIn';

interface Props {
  lastEmail: string;
  unsentOnPhone?: number;
  onSignedIn?: () => void;
}

export function SignIn({ lastEmail, unsentOnPhone = 0, onSignedIn }: Props): ReactElement {
  const form = useSignIn(lastEmail, onSignedIn);
  const { email, code, isCodeSent, problem, isBusy, submit } = form;
  const fieldError = problem?.kind === 'field' ? problem.message : undefined;
  const action =
    problem?.kind === 'unreachable' ? 'app.retry' : isCodeSent ? 'app.signIn.title' : 'app.signIn.sendCode';
  return (
    <>
      <Text tone="neutral">
        {isCodeSent ? t('app.signIn.codeSent', { email: email.trim() }) : t('app.signIn.intro')}
      </Text>
      {isCodeSent ? (
        <Field
          key="code"
          label={t('app.signIn.code')}
          value={code}
          error={fieldError}
          onChangeText={form.setCode}
          onSubmitEditing={submit}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      ) : (
        <Field
          key="email"
          label={t('app.signIn.email')}
          value={email}
          error={fieldError}
          onChangeText={form.setEmail}
          onSubmitEditing={submit}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Callout message={fieldError ? null : problem?.message} />
      <Button label={t(action)} isBusy={isBusy} onPress={submit} />
      {isCodeSent && (
        <Button kind="plain" label={t('app.signIn.resend')} disabled={isBusy} onPress={form.sendCode} />
      )}
      {isCodeSent && <Button kind="plain" label={t('app.signIn.otherEmail')} onPress={form.startAgain} />}
      <Callout
        tone="caution"
        message={unsentOnPhone > 0 ? t('app.signIn.stranded', { count: unsentOnPhone }) : null}
      />
    </>
  );
}
