import {
  defectHeadline,
  raiseDefect,
  referenceOf,
  severityRank,
  t,
  unlistedVehicle,
  type DefectInput,
  type Vehicle,
} from '@fleet-tyres/shared';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { LocalDefect } from '../local-defect';
import { previewDefect, vehicleWithDepot } from './defect-preview';
import {
  changesInReply,
  assertConfirmed,
  defineKind,
  receiptOf,
  storedRequest,
  type PreviewContext,
} from './kind';

const payloadSchema = z.object({
  input: storedRequest<DefectInput>({ severity: z.string(), photoIds: z.array(z.string()) }),
  /** For a report by registration, the id that the server gives a vehicle that it does not list. */
  vehicleId: z.string(),
  registration: z.string(),
});
type Payload = z.infer<typeof payloadSchema>;

// A vehicle's unsent reports are all previewed again whenever one of them changes, so each preview is reused.
const previews = new WeakMap<Payload, { vehicle: Vehicle | undefined; shown: LocalDefect | undefined }>();

function previewUnlistedVehicle({ input, registration }: Payload, { vehicles, me }: PreviewContext): void {
  const { orgId, depotIds } = me.user;
  vehicles.put(
    unlistedVehicle({ orgId, depotId: depotIds[0] ?? '', registration, updatedAt: input.raisedAt }),
  );
}

function previewReport(payload: Payload, context: PreviewContext): void {
  const { input, vehicleId, registration } = payload;
  const { defects, vehicles, me, delivery } = context;
  const stored = defects.find(input.id);
  if (stored) return defects.put({ ...stored, delivery });
  if (!input.vehicleId && !vehicles.find(vehicleId)) previewUnlistedVehicle(payload, context);

  const vehicle = vehicles.find(vehicleId);
  const earlier = previews.get(payload);
  if (earlier?.shown?.delivery === delivery && earlier.vehicle === vehicle) return defects.put(earlier.shown);
  const named = vehicleWithDepot(vehicleId, context) ?? { id: vehicleId, orgId: me.user.orgId, registration };
  previewDefect(raiseDefect(input, named, receiptOf(context)), context);
  previews.set(payload, { vehicle, shown: defects.find(input.id) });
}

export const defect = defineKind({
  payload: payloadSchema,
  plan: ({ input, vehicleId, registration }) => ({
    rank: severityRank(input.severity),
    needs: input.vehicleId ? [`vehicle/${vehicleId}`] : [],
    provides: [
      `defect/${input.id}`,
      `fault/${vehicleId}/${input.positionCode}/${input.category}`,
      ...(input.inspectionId ? [`raised-in/${input.inspectionId}`] : []),
      ...(input.vehicleId ? [] : [`vehicle/${vehicleId}`, `changes/${vehicleId}`]),
    ],
    vehicleIds: [vehicleId],
    photos: { ids: input.photoIds, registration, defectId: input.id },
  }),
  describe: ({ input, registration }) => ({
    title: t('outbox.title.defect', { registration }),
    detail: compact([
      defectHeadline(input),
      t(`severity.${input.severity}`),
      input.positionCode,
      referenceOf(input.id),
    ]).join(' · '),
    defectId: input.id,
  }),
  async send({ input }, { api, caches }) {
    // A report changes another record only if it makes its vehicle, or brings back a deleted one.
    const withChanges = !input.vehicleId || !caches.vehicles.find(input.vehicleId);
    const reply = await api.addDefect({ body: input, withChanges });
    assertConfirmed(reply.id === input.id);
    return changesInReply('defects', reply);
  },
  preview: previewReport,
  replaceVehicle: ({ input }, _fromId, { id, registration }) => ({
    input: { ...input, vehicleId: id },
    vehicleId: id,
    registration,
  }),
});
