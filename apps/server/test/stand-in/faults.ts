import { ApiError, LIMITS, refusal, t, type ApiClient, type ApiProblem } from '@fleet-tyres/shared';

export type MethodName = keyof ApiClient;

export interface Clock {
  now(): number;
  after(ms: number, task: () => void): unknown;
}

export type Fault =
  | { kind: 'delay'; ms: number }
  /** In flight until the promise settles. */
  | { kind: 'hold'; until: Promise<unknown> }
  | { kind: 'network' }
  /** Never arrives, and times out at the HTTP client's deadline. */
  | { kind: 'hang' }
  /** Takes effect, but the caller sees a network error. */
  | { kind: 'lostReply' }
  | { kind: 'unauthorised' }
  | { kind: 'conflict' }
  | { kind: 'problem'; problem: ApiProblem; message?: string };

export interface Attempt {
  name: MethodName;
  input: unknown;
  /** Whose token it carried. */
  userId: string | null;
}

export const isHeld = ({ name }: Attempt): boolean => name === 'waitForChange';

export interface FaultFilter {
  /** Without it, any call. The held request then uses up none of the `times`. */
  calls?: readonly MethodName[];
  /** How many calls it strikes. Without it, the fault lasts until it is ended. */
  times?: number;
  when?: (attempt: Attempt) => boolean;
}

interface Injected extends FaultFilter {
  fault: Fault;
  times: number;
  /** Null strikes every link. */
  link: object | null;
}

export class Faults {
  private injected: Injected[] = [];

  inject(link: object | null, fault: Fault, filter: FaultFilter = {}): () => void {
    const entry = { ...filter, fault, link, times: filter.times ?? Infinity };
    this.injected.push(entry);
    return () => void (entry.times = 0);
  }

  clear(link: object | null): void {
    this.injected = this.injected.filter((entry) => link !== null && entry.link !== link);
  }

  private oldestFor(link: object, attempt: Attempt): Injected | undefined {
    this.injected = this.injected.filter(({ times }) => times > 0);
    return this.injected.find(
      (each) =>
        (each.link ?? link) === link &&
        (each.calls?.includes(attempt.name) ?? (each.times === Infinity || !isHeld(attempt))) &&
        (each.when?.(attempt) ?? true),
    );
  }

  /** Whether the link has gone down under a call that is in flight. */
  cutsOff(link: object, attempt: Attempt): boolean {
    const entry = this.oldestFor(link, attempt);
    return entry?.fault.kind === 'network' && entry.times === Infinity;
  }

  /** The fault that strikes this call. */
  take(link: object, attempt: Attempt): Fault | undefined {
    const entry = this.oldestFor(link, attempt);
    if (entry) entry.times -= 1;
    return entry?.fault;
  }
}

interface Passage {
  name: MethodName;
  clock: Clock;
  deliver: () => unknown;
  conflict: () => ApiError;
}

/** Carries a call to the backend, through a fault if there is one. */
export async function carry(
  fault: Fault | undefined,
  { name, clock, deliver, conflict }: Passage,
): Promise<unknown> {
  const wait = (ms: number): Promise<void> => new Promise((resolve) => clock.after(ms, resolve));
  const timeOut = () => wait(LIMITS.stallMs).then(() => Promise.reject(new ApiError({ kind: 'timeout' })));
  switch (fault?.kind) {
    case 'network':
      throw new ApiError({ kind: 'network' });
    case 'unauthorised':
      throw refusal('unauthorised', t('server.unauthorised'));
    case 'conflict':
      throw conflict();
    case 'problem':
      throw new ApiError(fault.problem, fault.message);
    case 'lostReply':
      // A refusal is lost just as a success is.
      await Promise.allSettled([Promise.resolve().then(deliver)]);
      throw new ApiError({ kind: 'network' });
    case 'hang':
      return timeOut();
    case 'delay':
      // A slow file keeps moving, and only silence times out.
      if (fault.ms >= LIMITS.stallMs && !/^(up|down)load/.test(name)) return timeOut();
      await wait(fault.ms);
      return deliver();
    case 'hold':
      await Promise.allSettled([fault.until]);
      return deliver();
    case undefined:
      return Promise.resolve().then(deliver);
  }
}
