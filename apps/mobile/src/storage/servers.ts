/** Which servers this phone has joined. */
import { serverAddress } from '../device/server-address';
import { records } from './records';

const JOINED = 'servers';
const CHOSEN = 'chosen-server';

/** Those that someone has signed in to, oldest first. A server's place in this list names its storage. */
export const joinedServers = async (): Promise<string[]> =>
  JSON.parse((await records.getItem(JOINED)) ?? '[]') as string[];

export async function addJoinedServer(address: string): Promise<void> {
  const joined = await joinedServers();
  if (!joined.includes(address)) await records.setItem(JOINED, JSON.stringify([...joined, address]));
}

/** Those that this build may talk to. */
export async function usableServers(): Promise<string[]> {
  const fixed = serverAddress();
  return fixed === null ? joinedServers() : [fixed];
}

/** The one that the user last confirmed. */
export const chosenServer = (): Promise<string | null> => records.getItem(CHOSEN);

export const chooseServer = (address: string): Promise<void> => records.setItem(CHOSEN, address);
