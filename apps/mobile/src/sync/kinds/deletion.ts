import { t } from '@fleet-tyres/shared';
import { z } from 'zod';
import { RANK_LAST, assertConfirmed, defineKind } from './kind';

export const deletion = defineKind({
  payload: z.object({ id: z.string() }),
  plan: () => ({ rank: RANK_LAST, needs: [], provides: ['deletion'], vehicleIds: [] }),
  describe: () => ({ title: t('outbox.title.deletion'), detail: t('outbox.toManager'), defectId: null }),
  async send(body, { api, userRecords: { profile } }) {
    const deletionRequest = await api.requestDeletion({ body });
    // If one was pending already the reply is that one, under its own id.
    assertConfirmed(deletionRequest.userId === profile.get().me.user.id);
    await profile.saveBestEffort((held) => ({ ...held, me: { ...held.me, deletionRequest } }));
    return {};
  },
});
