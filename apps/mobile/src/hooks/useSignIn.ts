import { ApiError, codeEntrySchema, emailSchema, isRefusal, t } from '@fleet-tyres/shared';
import { useState } from 'react';
import { ZodError } from 'zod';
import { clearImageCache } from '../device/image-cache';
import { useSessions } from '../providers/workspace';
import { useAttempt } from './useAttempt';

interface Problem {
  kind: 'field' | 'unreachable' | 'other';
  message: string;
}

interface SignInForm {
  email: string;
  code: string;
  isCodeSent: boolean;
  isBusy: boolean;
  problem: Problem | null;
  setEmail: (email: string) => void;
  setCode: (code: string) => void;
  /** Asks for a code, or tries the one typed. */
  submit: () => void;
  sendCode: () => void;
  startAgain: () => void;
}

function problemOf(error: unknown): Problem {
  if (error instanceof ZodError) return { kind: 'field', message: error.issues[0]?.message ?? error.message };
  if (!(error instanceof ApiError)) return { kind: 'other', message: t('app.notSaved') };
  if (error.problem.kind !== 'refused') return { kind: 'unreachable', message: error.message };
  return { kind: isRefusal(error, 'wrong_code') ? 'field' : 'other', message: error.message };
}

export function useSignIn(lastEmail: string, onSignedIn?: () => void): SignInForm {
  const sessions = useSessions();
  const { run, isBusy } = useAttempt();
  const [email, setEmail] = useState(lastEmail);
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const attempt = (work: () => Promise<void>) => (): void => {
    setProblem(null);
    run(() => work().catch((error: unknown) => setProblem(problemOf(error))));
  };
  const startAgain = (): void => {
    setIsCodeSent(false);
    setProblem(null);
  };
  const sendCode = attempt(async () => {
    await sessions.requestCode(emailSchema.parse(email));
    setCode('');
    setIsCodeSent(true);
  });
  const verify = attempt(async () => {
    const entry = codeEntrySchema.parse({ email, code });
    // Another person can take over a paused session without the first having signed out.
    if (entry.email !== lastEmail) await clearImageCache();
    if ((await sessions.signIn(entry.email, entry.code)) === 'signedIn') {
      onSignedIn?.();
      return;
    }
    startAgain();
    setProblem({ kind: 'other', message: t('noAccess') });
  });
  return {
    email,
    code,
    isCodeSent,
    isBusy,
    problem,
    setEmail,
    setCode,
    sendCode,
    startAgain,
    submit: isCodeSent ? verify : sendCode,
  };
}
