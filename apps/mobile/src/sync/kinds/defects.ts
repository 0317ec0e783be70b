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
import type { LocalDefect } from '../contract';
import { confirm, defineKind, receiptOf, type Scene } from './kind';

const reportSchema = z.object({ input: defectInputSchema, registration: z.string() });
type Report = z.infer<typeof reportSchema>;

// A vehicle's unsent reports are all laid again whenever one of them moves, so each is kept until it changes.
const raised = new WeakMap<Report, LocalDefect>();

function asRaised(report: Report, scene: Scene): LocalDefect {
  const { vehicles, me, delivery } = scene;
  const { input } = report;
  const { registration } = vehicles.find(input.vehicleId) ?? report;
  const known = raised.get(report);
  if (known?.delivery === delivery && known.registration === registration) return known;
  const base =
    known ??
    raiseDefect(input, { id: input.vehicleId, orgId: me.user.orgId, registration }, receiptOf(scene));
  const shown = { ...base, registration, pendingPhotoIds: input.photoIds, delivery, unsentEventIds: [] };
  raised.set(report, shown);
  return shown;
}

export const defect = defineKind({
  payload: reportSchema,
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
    detail: [t(`severity.${input.severity}`), input.positionCode].filter(Boolean).join(' · '),
    defectId: input.id,
  }),
  async send({ input }, { api, caches }) {
    const keep = await caches.defects.expectReply();
    const reply = await api.addDefect({ body: input });
    confirm(reply.id === input.id);
    await keep([reply]);
  },
  preview(payload, scene) {
    const { defects, delivery } = scene;
    const stored = defects.find(payload.input.id);
    defects.put(stored ? { ...stored, delivery } : asRaised(payload, scene));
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
  preview({ input, defectId }, scene) {
    const { defects } = scene;
    const before = defects.find(defectId);
    if (!before) return;
    const after = applyEvent(before, input, receiptOf(scene));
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
