import {
  derivedId,
  eventNotice,
  recordEvent,
  referenceOf,
  severityRank,
  severitySchema,
  t,
  type EventInput,
} from '@fleet-tyres/shared';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { previewDefect, previewTyreOf, vehicleWithDepot } from './defect-preview';
import {
  changesInReply,
  assertConfirmed,
  defineKind,
  receiptOf,
  storedRequest,
  type PreviewContext,
} from './kind';

const payloadSchema = z.object({
  input: storedRequest<EventInput>({ action: z.string(), photoIds: z.array(z.string()) }),
  defectId: z.string(),
  vehicleId: z.string(),
  /** The vehicles that the defect was on when this user's earlier unsent items on it were saved. */
  otherVehicleIds: z.array(z.string()),
  registration: z.string(),
  severity: severitySchema,
  /** The defect's worst fault, in words. */
  headline: z.string().optional(),
  /** The app queued it by itself, so the user is not told if it does not apply. */
  isSilent: z.boolean(),
});
type Payload = z.infer<typeof payloadSchema>;

function previewEvent({ input, defectId }: Payload, context: PreviewContext): void {
  const { defects, users, me, refusal } = context;
  const { id, action } = input;
  const before = defects.find(defectId);
  if (!before) return;
  if (refusal?.itemId === id) {
    const refused = { outboxId: id, action, reason: refusal.reason };
    return defects.put({ ...before, refusedActions: [...before.refusedActions, refused] });
  }
  // Behind a refused item it may never go, so the defect must not look closed.
  if (refusal && (action === 'resolve' || action === 'reject')) return;

  const [after, ...others] = recordEvent(before, input, {
    ...receiptOf(context),
    settings: me.organisation,
    defects: action === 'reject' ? defects.ofVehicle(before.vehicleId) : [],
    findVehicle: (vehicleId) => vehicleWithDepot(vehicleId, context),
    findUser: (userId) => users.find(userId),
  });
  if (after === before) return defects.put({ ...before, unsentEventIds: [...before.unsentEventIds, id] });
  for (const changed of [after, ...others]) previewDefect(changed, context);
  if (after.resolvedAt !== before.resolvedAt) previewTyreOf(after, context);
}

export const event = defineKind({
  payload: payloadSchema,
  plan({ input, defectId, vehicleId, otherVehicleIds, registration, severity }) {
    const { duplicateOf, changes } = input;
    return {
      rank: Math.max(severityRank(severity), severityRank(changes?.severity ?? severity)),
      needs: compact([
        `defect/${defectId}`,
        duplicateOf && `defect/${duplicateOf}`,
        changes?.vehicleId && `vehicle/${changes.vehicleId}`,
      ]),
      provides: compact([
        `defect/${defectId}`,
        // A rise in severity that finds the defect closed raises a new one.
        changes?.severity && `defect/${derivedId(input.id, 'defect')}`,
      ]),
      vehicleIds: uniq(compact([vehicleId, ...otherVehicleIds, changes?.vehicleId])),
      linksVehicles: true,
      photos: { ids: input.photoIds, registration, defectId },
    };
  },
  describe: ({ input, defectId, registration, headline }) => ({
    title: t('outbox.title.event', { event: t(`event.${input.action}`), registration }),
    detail: compact([headline, t('outbox.reference', { reference: referenceOf(defectId) })]).join(' · '),
    defectId,
  }),
  async send({ input, defectId, isSilent }, { api, userRecords }) {
    const reply = await api.addDefectEvent({ params: { id: defectId }, body: input, withChanges: true });
    assertConfirmed(reply.id === defectId && reply.events.some(({ id }) => id === input.id));
    const message = !isSilent && eventNotice(reply, input.id);
    if (message) await userRecords.addNotice({ id: input.id, kind: 'tooLate', defectId, message });
    if (!reply.withheld) return changesInReply('defects', reply);
    const { changedRecords } = reply;
    return {
      ...changedRecords,
      defects: { items: changedRecords?.defects?.items ?? [], removed: [defectId] },
    };
  },
  preview: previewEvent,
  replaceVehicle(payload, fromId, { id, registration }) {
    const { input, vehicleId, otherVehicleIds } = payload;
    return {
      ...payload,
      ...(vehicleId === fromId && { vehicleId: id, registration }),
      ...(input.changes?.vehicleId === fromId && {
        input: { ...input, changes: { ...input.changes, vehicleId: id } },
      }),
      otherVehicleIds: otherVehicleIds.map((other) => (other === fromId ? id : other)),
    };
  },
});
