interface TokenRow {
  hash: string;
  kind: 'access' | 'refresh';
  userId: string;
  sessionId: string;
  /** How many refreshes lie between the sign-in and this token. */
  generation: number;
  expiresAt: string;
}

export interface SignInTables {
  tokens: TokenRow;
  /** `hash` is null from the request until the mail is written. */
  sign_in_codes: { userId: string; hash: string | null; tries: number; expiresAt: string };
  sign_in_attempts: { counter: string; at: string };
}
