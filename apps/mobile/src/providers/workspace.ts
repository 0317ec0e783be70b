import { createContext, use } from 'react';
import type { Sessions, Workspace } from '../sync/contract';

export const SessionsContext = createContext<Sessions | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('This hook was used outside its provider');
  return value;
}

export const useSessions = (): Sessions => provided(use(SessionsContext));

/** The signed-in user's records and outbox. */
export const useWorkspace = (): Workspace => provided(use(WorkspaceContext));
