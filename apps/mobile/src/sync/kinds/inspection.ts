import {
  assessInspection,
  dayAtOffset,
  derivedId,
  faultOf,
  gradeReading,
  schedulesSettledBy,
  severityRank,
  t,
  withInspection,
  type Inspection,
  type InspectionInput,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import { previewDefect, vehicleWithDepot } from './defect-preview';
import {
  RANK_LAST,
  changesInReply,
  assertConfirmed,
  defineKind,
  receiptOf,
  storedRequest,
  type PreviewContext,
} from './kind';

const readingOutline = z.looseObject({ tags: z.array(z.string()), photoIds: z.array(z.string()) });

function previewVehicle(inspection: Inspection, { vehicles, schedules, me }: PreviewContext): void {
  const vehicle = vehicles.find(inspection.vehicleId);
  if (vehicle?.lastInspection?.id === inspection.id) return;
  if (vehicle) vehicles.put(withInspection(vehicle, inspection));

  const current = schedules.ofVehicle(inspection.vehicleId);
  if (current.some(({ inspectionId }) => inspectionId === inspection.id)) return;
  const day = dayAtOffset(Date.parse(inspection.finishedAt), me.organisation.utcOffsetMinutes);
  for (const schedule of schedulesSettledBy(current, inspection, day)) schedules.put(schedule);
}

export const inspection = defineKind({
  payload: z.object({
    input: storedRequest<InspectionInput>({ vehicleId: z.string(), readings: z.array(readingOutline) }),
    registration: z.string(),
  }),
  plan({ input, registration }, { organisation }) {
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
        // A failed reading joins an unsent report of the same fault, so that report must arrive first.
        ...faults.map(({ positionCode, category }) => `fault/${input.vehicleId}/${positionCode}/${category}`),
      ],
      provides: faults.map(({ positionCode }) => `defect/${derivedId(input.id, positionCode)}`),
      vehicleIds: [input.vehicleId],
      photos: { ids: input.readings.flatMap(({ photoIds }) => photoIds), registration, defectId: null },
    };
  },
  describe: ({ input, registration }) => ({
    title: t('outbox.title.inspection', { registration }),
    detail: t('outbox.tyres', { count: input.readings.length }),
    defectId: null,
  }),
  async send({ input }, { api }) {
    const reply = await api.addInspection({ body: input, withChanges: true });
    assertConfirmed(reply.id === input.id);
    return changesInReply('inspections', reply);
  },
  preview({ input, registration }, context) {
    const { defects, inspections, me } = context;
    const { vehicleId } = input;
    const assessed = assessInspection(input, {
      ...receiptOf(context),
      vehicle: vehicleWithDepot(vehicleId, context) ?? { id: vehicleId, orgId: me.user.orgId, registration },
      settings: me.organisation,
      defects: defects.ofVehicle(vehicleId),
    });
    inspections.put({ ...assessed.inspection, status: 'submitted' });
    for (const { defect } of assessed.findings) previewDefect(defect, context);
    previewVehicle(assessed.inspection, context);
  },
  replaceVehicle: ({ input }, _fromId, { id, registration }) => ({
    input: { ...input, vehicleId: id },
    registration,
  }),
});
