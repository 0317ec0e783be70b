import type { Flag } from './columns';

interface TokenRow {
  hash: string;
  /** An ended token opens nothing. It is kept so that a leaver's phone can be told why. */
  kind: 'access' | 'refresh' | 'ended';
  userId: string;
  sessionId: string;
  /** How many refreshes lie between the sign-in and this token. */
  generation: number;
  expiresAt: string;
}

interface CodeRow {
  /** Also the id of the session that the code opens. */
  id: string;
  userId: string;
  hash: string;
  /** 1 when it came from the operator or a manager, and not from the sign-in screen. */
  granted: Flag;
  /** Wrong tries from anywhere. */
  tries: number;
  /** The digest of the one device key that has tries of its own. */
  device: string | null;
  deviceTries: number;
  expiresAt: string;
}

export interface SignInTables {
  tokens: TokenRow;
  codes: CodeRow;
  /** The devices that a person has signed in on. */
  known_devices: { userId: string; device: string };
  sign_in_attempts: { counter: string; at: string };
}
