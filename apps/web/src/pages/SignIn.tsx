import { codeEntrySchema, codeRequestSchema, isRefusal, refusal, t } from '@fleet-tyres/shared';
import { Alert, Button, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { api, signIn } from '../api/session';
import { useCheckedForm } from '../hooks/useCheckedForm';

function AddressStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactNode {
  const { props, isSaving, failure } = useCheckedForm({
    initialValues: { email },
    schema: codeRequestSchema,
    save: (body) => api.requestCode({ body }).then(() => onSent(body.email)),
  });
  return (
    <Form {...props} size="large" className="stack">
      <p className="quiet">{t('portal.signIn.intro')}</p>
      <Form.Item name="email" label={t('portal.email')}>
        <Input type="email" autoComplete="email" autoFocus />
      </Form.Item>
      {failure && <Alert type="error" showIcon title={failure} />}
      <Button type="primary" htmlType="submit" loading={isSaving}>
        {t('portal.signIn.send')}
      </Button>
    </Form>
  );
}

function besideTheCode(error: unknown): never {
  if (!isRefusal(error, 'wrong_code')) throw error;
  throw refusal('wrong_code', error.message, { fields: { code: error.message } });
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { props, isSaving, failure } = useCheckedForm({
    initialValues: { email, code: '' },
    schema: codeEntrySchema,
    save: (entry) => signIn(entry).catch(besideTheCode),
  });
  return (
    <Form {...props} size="large" className="stack">
      <p className="quiet">{t('portal.signIn.sent', { email })}</p>
      <Form.Item name="code" label={t('portal.signIn.code')}>
        <Input inputMode="numeric" autoComplete="one-time-code" autoFocus />
      </Form.Item>
      {failure && <Alert type="error" showIcon title={failure} />}
      <Button type="primary" htmlType="submit" loading={isSaving}>
        {t('portal.signIn.title')}
      </Button>
      <Button type="link" size="middle" onClick={onBack}>
        {t('portal.signIn.back')}
      </Button>
    </Form>
  );
}

export function SignIn(): ReactNode {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <AddressStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}
