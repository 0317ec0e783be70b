import {
  assessInspection,
  dayAtOffset,
  derivedId,
  faultOf,
  gradeReading,
  inspectionInputSchema,
  settleSchedules,
  severityRank,
  t,
  withInspection,
  type Finding,
  type Inspection,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import { RANK_LAST, confirm, defineKind, receiptOf, type Scene } from './kind';

function previewFinding(
  { outcome, defect }: Finding,
  inspectionId: string,
  { defects, delivery }: Scene,
): void {
  const before = defects.find(defect.id);
  const isUnsent = delivery !== 'sent';
  const sightings = defect.events.filter((event) => isUnsent && event.inspectionId === inspectionId);
  const added = before ? defect.events.slice(before.events.length) : [defect];
  defects.put({
    ...defect,
    pendingPhotoIds: [...defect.pendingPhotoIds, ...added.flatMap(({ photoIds }) => photoIds)],
    delivery: before && outcome === 'linked' ? before.delivery : delivery,
    unsentEventIds: [...(before?.unsentEventIds ?? []), ...sightings.map(({ id }) => id)],
  });
}

function previewVehicle(inspection: Inspection, { vehicles, schedules, me }: Scene): void {
  const vehicle = vehicles.find(inspection.vehicleId);
  if (vehicle?.lastInspection?.id === inspection.id) return;
  if (vehicle) vehicles.put(withInspection(vehicle, inspection));

  const current = schedules.all();
  if (current.some(({ inspectionId }) => inspectionId === inspection.id)) return;
  const day = dayAtOffset(Date.parse(inspection.finishedAt), me.organisation.utcOffsetMinutes);
  const { closed, repeats } = settleSchedules(current, inspection.id, day);
  for (const schedule of [...closed, ...repeats]) schedules.put(schedule);
}

export const inspection = defineKind({
  payload: z.object({ input: inspectionInputSchema, registration: z.string() }),
  awaitsPull: true,
  plan({ input }, { organisation }) {
    const faults = input.readings.flatMap((reading) => {
      const grade = gradeReading(reading, organisation);
      const fault = grade.status === 'fail' ? faultOf(grade) : null;
      return fault ? [{ ...fault, positionCode: reading.positionCode }] : [];
    });
    return {
      rank: Math.max(RANK_LAST, ...faults.map(({ severity }) => severityRank(severity))),
      needs: [
        `vehicle/${input.vehicleId}`,
        `raised-in/${input.id}`,
        `schedules/${input.vehicleId}`,
        // The summary said that the reading joins that report, which it can do only if the report is there.
        ...faults.map(({ positionCode, category }) => `fault/${input.vehicleId}/${positionCode}/${category}`),
      ],
      provides: faults.map(({ positionCode }) => `defect/${derivedId(input.id, positionCode)}`),
      vehicleIds: [input.vehicleId],
      photoIds: input.readings.flatMap(({ photoIds }) => photoIds),
    };
  },
  describe: ({ input, registration }) => ({
    title: t('outbox.title.inspection', { registration }),
    detail: t('outbox.tyres', { count: input.readings.length }),
    defectId: null,
  }),
  async send({ input }, { api, caches }) {
    const keep = await caches.inspections.expectReply();
    const reply = await api.addInspection({ body: input });
    confirm(reply.id === input.id);
    await keep([reply]);
  },
  preview({ input, registration }, scene) {
    const { vehicles, defects, inspections, me, delivery } = scene;
    const assessed = assessInspection(input, {
      ...receiptOf(scene),
      vehicle: vehicles.find(input.vehicleId) ?? { id: input.vehicleId, orgId: me.user.orgId, registration },
      settings: me.organisation,
      defects: defects.all(),
    });
    const confirmed = delivery === 'sent' ? inspections.find(input.id) : undefined;
    const shown: Inspection = confirmed ?? {
      ...assessed.inspection,
      status: delivery === 'sent' ? 'synced' : 'submitted',
    };
    inspections.put(shown);
    // The server may have linked a reading to a defect that this phone has not heard of.
    for (const finding of assessed.findings) {
      const isAgreed = shown.readings.some(({ defectId }) => defectId === finding.defect.id);
      if (isAgreed) previewFinding(finding, input.id, scene);
    }
    previewVehicle(shown, scene);
  },
  move: ({ input }, { id, registration }) => ({ input: { ...input, vehicleId: id }, registration }),
});
