import { ApiError, codeEntrySchema, emailSchema, isRefusal, t } from '@fleet-tyres/shared';
import { useRef, useState } from 'react';
import { ZodError } from 'zod';
import { clearImageCache } from '../device/image-cache';
import { useSessions } from '../providers/workspace';
import { useAttempt } from './useAttempt';

interface Problem {
  message: string;
  /** It is about what was typed, and stands beside the field. */
  isAboutField?: boolean;
  help?: string;
  retry?: () => void;
}

export interface SignInOptions {
  lastEmail: string;
  /** Whose code may be on its way already, so that the form opens on the code. */
  awaitedEmail?: string | null;
  onSignedIn?: () => void;
}

interface SignInForm {
  email: string;
  code: string;
  /** Every step but the first shows the code's field: a code may arrive whatever became of the request. */
  step: 'intro' | 'asking' | 'codeSent' | 'typeCode';
  isVerifying: boolean;
  problem: Problem | null;
  setEmail: (email: string) => void;
  setCode: (code: string) => void;
  sendCode: () => void;
  skipToCode: () => void;
  verify: () => void;
  startAgain: () => void;
}

type Failure = Omit<Problem, 'retry'> & { toRepeat?: 'sendCode' | 'verify' };

function failureOf(error: unknown, toRepeat?: Failure['toRepeat']): Failure {
  if (error instanceof ZodError)
    return { message: error.issues[0]?.message ?? error.message, isAboutField: true };
  if (!(error instanceof ApiError)) return { message: t('app.notSaved') };
  if (error.problem.kind !== 'refused') return { message: error.message, toRepeat };
  return { message: error.message, isAboutField: isRefusal(error, 'wrong_code') };
}

export function useSignIn({ lastEmail, awaitedEmail, onSignedIn }: SignInOptions): SignInForm {
  const sessions = useSessions();
  const { run, isBusy } = useAttempt();
  const [email, setEmail] = useState(awaitedEmail ?? lastEmail);
  const [code, setCode] = useState('');
  const [step, setStep] = useState<SignInForm['step']>(awaitedEmail ? 'typeCode' : 'intro');
  const [failure, setFailure] = useState<Failure | null>(null);
  const stepsTaken = useRef(0);

  function show(next: SignInForm['step'], reason: Failure | null = null): void {
    stepsTaken.current += 1;
    setStep(next);
    setFailure(reason);
    if (next === 'intro') setCode('');
  }

  function sendCode(): void {
    const { data: address, error } = emailSchema.safeParse(email);
    if (error) return show('intro', failureOf(error));
    show('asking');
    const askedAt = stepsTaken.current;
    // On a poor signal, the answer can come after the user has gone on to another address.
    const isAwaited = (): boolean => stepsTaken.current === askedAt;
    sessions.requestCode(address).then(
      () => isAwaited() && show('codeSent'),
      (cause: unknown) => isAwaited() && show('typeCode', failureOf(cause, 'sendCode')),
    );
  }

  function skipToCode(): void {
    const { error } = emailSchema.safeParse(email);
    if (error) show('intro', failureOf(error));
    else show('typeCode');
  }

  async function signIn(): Promise<void> {
    setFailure(null);
    const entry = codeEntrySchema.parse({ email, code });
    // Another person can take over a paused session without the first having signed out.
    if (entry.email !== lastEmail) await clearImageCache();
    if ((await sessions.signIn(entry.email, entry.code)) === 'signedIn') onSignedIn?.();
    else show('intro', { message: t('noAccess'), help: t('app.signIn.leaver') });
  }
  const verify = (): void =>
    run(() => signIn().catch((error: unknown) => setFailure(failureOf(error, 'verify'))));

  return {
    email,
    code,
    step,
    isVerifying: isBusy,
    problem: failure && { ...failure, retry: failure.toRepeat && { sendCode, verify }[failure.toRepeat] },
    setEmail,
    setCode,
    sendCode,
    skipToCode,
    verify,
    startAgain: () => show('intro'),
  };
}
