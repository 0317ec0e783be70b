import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Field } from '../../components/controls/Field';
import { Column } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { useHoldUpgrade } from '../../hooks/useHoldUpgrade';
import { useSignIn, type SignInOptions } from '../../hooks/useSignIn';

export function SignIn(options: SignInOptions): ReactElement {
  const form = useSignIn(options);
  const { step, problem, isVerifying } = form;
  useHoldUpgrade(true);

  const fieldError = problem?.isAboutField ? problem.message : undefined;
  const guidance = <Text tone="neutral">{t(`app.signIn.${step}`, { email: form.email.trim() })}</Text>;
  const trouble = problem && !problem.isAboutField && (
    <Callout message={problem.message}>
      {problem.help ? <Text>{problem.help}</Text> : null}
      {problem.retry && (
        <Button kind="outline" icon="refresh" label={t('app.retry')} onPress={problem.retry} />
      )}
    </Callout>
  );

  if (step === 'intro') {
    return (
      <>
        {guidance}
        <Field
          key="email"
          label={t('app.signIn.email')}
          value={form.email}
          error={fieldError}
          onChangeText={form.setEmail}
          onSubmitEditing={form.sendCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {trouble}
        <Button label={t('app.signIn.sendCode')} onPress={form.sendCode} />
        <Button kind="plain" label={t('app.signIn.haveCode')} onPress={form.skipToCode} />
      </>
    );
  }
  return (
    <>
      {guidance}
      <Field
        key="code"
        label={t('app.signIn.code')}
        value={form.code}
        error={fieldError}
        onChangeText={form.setCode}
        onSubmitEditing={form.verify}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {trouble}
      <Button label={t('app.signIn.title')} isBusy={isVerifying} onPress={form.verify} />
      <Column gap={0}>
        <Button
          kind="plain"
          label={t('app.signIn.resend')}
          disabled={isVerifying || step === 'asking'}
          onPress={form.sendCode}
        />
        <Button
          kind="plain"
          label={t('app.signIn.otherEmail')}
          disabled={isVerifying}
          onPress={form.startAgain}
        />
      </Column>
    </>
  );
}
