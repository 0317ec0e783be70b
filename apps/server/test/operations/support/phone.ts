import { createSessions } from '../../../../mobile/src/sync/sessions';
import { createMemoryPlatform } from '../../../../mobile/test/sync/support/memory-platform';
import { atEnd } from './command';

/** The app's own sync engine, with its storage in memory, after its first pull. */
export async function signedInPhone(target, email: string) {
  const sessions = createSessions(createMemoryPlatform({ connect: target.connect }));
  atEnd(() => sessions.stop());
  await sessions.start();
  await sessions.signIn(email, await target.codeFor(email));
  const { workspace } = sessions.state.get();
  await workspace.syncNow();
  return workspace;
}
