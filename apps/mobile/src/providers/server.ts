import { createContext, use } from 'react';

export interface JoinedServer {
  address: string;
  /** From an invitation's link, until someone has signed in. */
  invitedEmail: string | null;
  forgetInvitation: () => void;
  /** Absent where the build, or the browser, fixes the server. */
  chooseAnother?: () => void;
}

export const ServerContext = createContext<JoinedServer>({
  address: '',
  invitedEmail: null,
  forgetInvitation: () => undefined,
});

/** The server that the app is talking to. */
export const useServer = (): JoinedServer => use(ServerContext);
