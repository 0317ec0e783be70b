import {
  applyEvent,
  defectInputSchema,
  eventInputSchema,
  raiseDefect,
  referenceOf,
  severityRank,
  severitySchema,
  t,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import { confirm, defineKind, joinDetails } from './kind';

export const defect = defineKind({
  payload: z.object({ input: defectInputSchema, registration: z.string() }),
  plan: ({ input }) => ({
    rank: severityRank(input.severity),
    needs: [`vehicle/${input.vehicleId}`],
    provides: [
      `defect/${input.id}`,
      `fault/${input.vehicleId}/${input.positionCode}/${input.category}`,
      ...(input.inspectionId ? [`raised-in/${input.inspectionId}`] : []),
    ],
    vehicleIds: [input.vehicleId],
    photoIds: input.photoIds,
  }),
  describe: ({ input, registration }) => ({
    title: t('outbox.title.defect', { registration }),
    detail: joinDetails(t(`severity.${input.severity}`), input.positionCode),
    defectId: input.id,
  }),
  async send({ input }, { api, caches }) {
    const keep = await caches.defects.expectReply();
    const reply = await api.addDefect({ body: input });
    confirm(reply.id === input.id);
    await keep([reply]);
  },
  preview({ input, registration }, { defects, vehicles, me, receipt, delivery }) {
    const vehicle = vehicles.find(input.vehicleId) ?? {
      id: input.vehicleId,
      orgId: me.user.orgId,
      registration,
    };
    const shown = defects.find(input.id) ?? {
      ...raiseDefect(input, vehicle, receipt),
      pendingPhotoIds: input.photoIds,
    };
    defects.put({ ...shown, delivery, unsentEventIds: [] });
  },
  move: ({ input }, { id, registration }) => ({ input: { ...input, vehicleId: id }, registration }),
});

export const event = defineKind({
  payload: z.object({
    input: eventInputSchema,
    defectId: z.string(),
    vehicleId: z.string(),
    registration: z.string(),
    severity: severitySchema,
  }),
  plan: ({ input, defectId, vehicleId, severity }) => ({
    rank: severityRank(severity),
    needs: [`defect/${defectId}`],
    provides: [`defect/${defectId}`],
    vehicleIds: [vehicleId],
    photoIds: input.photoIds,
  }),
  describe: ({ input, defectId, registration }) => ({
    title: t('outbox.title.event', { event: t(`event.${input.action}`), registration }),
    detail: t('outbox.reference', { reference: referenceOf(defectId) }),
    defectId,
  }),
  async send({ input, defectId }, { api, caches, personal }) {
    const keep = await caches.defects.expectReply();
    const reply = await api.addDefectEvent({ params: { id: defectId }, body: input });
    const stored = reply.events.find(({ id }) => id === input.id);
    confirm(reply.id === defectId && stored !== undefined);
    if (!stored.applied) {
      const message = t('outbox.tooLate', {
        action: t(`action.${input.action}`),
        reference: reply.reference,
        registration: reply.registration,
        status: t(`defectStatus.${reply.status}`).toLowerCase(),
      });
      await personal.tell({ id: input.id, kind: 'tooLate', defectId, message });
    }
    await keep([reply]);
  },
  preview({ input, defectId }, { defects, receipt }) {
    const before = defects.find(defectId);
    if (!before) return;
    const after = applyEvent(before, input, receipt);
    defects.put({
      ...after,
      pendingPhotoIds:
        after === before ? before.pendingPhotoIds : [...before.pendingPhotoIds, ...input.photoIds],
      delivery: before.delivery,
      unsentEventIds: [...before.unsentEventIds, input.id],
    });
  },
  move: (payload, { id, registration }) => ({ ...payload, vehicleId: id, registration }),
});
