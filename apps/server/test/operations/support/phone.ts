import { createSessions } from '../../../../mobile/src/sync/sessions';
import { createMemoryPlatform } from '../../../../mobile/test/sync/support/memory-platform';
import { atEnd } from './command';

/** The app's own sync engine, with its storage in memory. Signing in gives the workspace, after a pull. */
export async function newPhone(target) {
  const sessions = createSessions(createMemoryPlatform({ connect: target.connect }));
  atEnd(() => sessions.stop());
  await sessions.start();
  return async (email: string) => {
    await sessions.signIn(email, await target.codeFor(email));
    const { workspace } = sessions.state.get();
    await workspace.syncNow();
    return workspace;
  };
}
