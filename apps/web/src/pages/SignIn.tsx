import { codeEntrySchema, codeRequestSchema, isRefusal, refusal, t } from '@fleet-tyres/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Alert, Button, Flex, Form, Input } from 'antd';
import { useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { requestCode, signIn } from '../api/session';
import { useCheckedForm } from '../hooks/useCheckedForm';

/** The second half of a double click would land on a button of the other step. */
function ignoreSecondClick(event: MouseEvent): void {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

interface AddressProps {
  email: string;
  onNext: (email: string, hasCode: boolean) => void;
}

function AddressStep({ email, onNext }: AddressProps): ReactNode {
  const hasCode = useRef(false);
  const { props } = useCheckedForm({
    initialValues: { email },
    schema: codeRequestSchema,
    save: async (body) => onNext(body.email, hasCode.current),
  });
  return (
    <Form {...props} size="large" className="stack" onClickCapture={ignoreSecondClick}>
      <p className="quiet">{t('portal.signIn.intro')}</p>
      <Form.Item name="email" label={t('portal.email')}>
        <Input type="email" autoComplete="email" autoFocus />
      </Form.Item>
      <Button type="primary" htmlType="submit" onClick={() => (hasCode.current = false)}>
        {t('app.signIn.sendCode')}
      </Button>
      <Button type="link" size="middle" htmlType="submit" onClick={() => (hasCode.current = true)}>
        {t('app.signIn.haveCode')}
      </Button>
    </Form>
  );
}

function besideTheCode(error: unknown): never {
  if (!isRefusal(error, 'wrong_code')) throw error;
  throw refusal('wrong_code', error.message, { fields: { code: error.message } });
}

const GUIDANCE = { idle: 'typeCode', pending: 'asking', success: 'codeSent', error: 'typeCode' } as const;

interface CodeProps {
  email: string;
  request: UseMutationResult<unknown, Error, string>;
  onBack: () => void;
}

function CodeStep({ email, request, onBack }: CodeProps): ReactNode {
  const { props, isSaving, failure } = useCheckedForm({
    initialValues: { email, code: '' },
    schema: codeEntrySchema,
    save(entry) {
      if (request.isError) request.reset();
      return signIn(entry).catch(besideTheCode);
    },
  });
  const problem = request.error?.message ?? failure;
  return (
    <Form {...props} size="large" className="stack" onClickCapture={ignoreSecondClick}>
      <p className="quiet">{t(`app.signIn.${GUIDANCE[request.status]}`, { email })}</p>
      <Form.Item name="code" label={t('app.signIn.code')}>
        <Input inputMode="numeric" autoComplete="one-time-code" autoFocus />
      </Form.Item>
      {problem && <Alert type="error" showIcon title={problem} />}
      <Button type="primary" htmlType="submit" loading={isSaving}>
        {t('portal.signIn.title')}
      </Button>
      <Flex justify="center" wrap>
        <Button type="link" size="middle" disabled={request.isPending} onClick={() => request.mutate(email)}>
          {t('app.signIn.resend')}
        </Button>
        <Button type="link" size="middle" onClick={onBack}>
          {t('app.signIn.otherEmail')}
        </Button>
      </Flex>
    </Form>
  );
}

/** The code's field never waits for the request, since a code may arrive whatever became of that. */
export function SignIn(): ReactNode {
  const [{ email, isOnCode }, setStep] = useState({ email: '', isOnCode: false });
  const request = useMutation({ mutationFn: requestCode });
  function onNext(address: string, hasCode: boolean): void {
    if (hasCode) request.reset();
    else request.mutate(address);
    setStep({ email: address, isOnCode: true });
  }
  return isOnCode ? (
    <CodeStep email={email} request={request} onBack={() => setStep({ email, isOnCode: false })} />
  ) : (
    <AddressStep email={email} onNext={onNext} />
  );
}
