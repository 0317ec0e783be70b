import { idParamsSchema, t } from '@fleet-tyres/shared';
import { RANK_LAST, confirm, defineKind } from './kind';

export const deletion = defineKind({
  payload: idParamsSchema,
  plan: () => ({ rank: RANK_LAST, needs: [], provides: ['deletion'], vehicleIds: [] }),
  describe: () => ({ title: t('outbox.title.deletion'), detail: t('outbox.toManager'), defectId: null }),
  async send(body, { api, personal: { profile } }) {
    const deletionRequest = await api.requestDeletion({ body });
    // If one was pending already the reply is that one, under its own id.
    confirm(deletionRequest.userId === profile.get().me.user.id);
    await profile.note((held) => ({ ...held, me: { ...held.me, deletionRequest } }));
  },
});
