import type { Defect } from '../types/defect';
import type { Inspection, InspectionInput, Reading } from '../types/inspection';
import type { Receipt, VehicleRef } from './capture';
import { believableTime } from './clock';
import { newEvent, raiseDefect, withEvidence } from './defect-history';
import { failureOf, isNewsTo, linkedDefect, type Failure } from './failed-reading';
import { gradeReading, gradedReading, worstReading, type GradingSettings } from './grading';
import { derivedId } from './ids';

/** What one failed reading did. */
export interface Finding {
  outcome: 'raised' | 'linked';
  /** The defect as it now stands. */
  defect: Defect;
}

export interface InspectionContext extends Receipt {
  vehicle: VehicleRef;
  settings: GradingSettings;
  /** The vehicle's unresolved defects, and those raised from this inspection or resolved since its first reading. */
  defects: readonly Defect[];
}

type Header = Omit<Inspection, 'readings' | 'worstStatus'>;

function findingFor(
  failure: Failure,
  reading: Reading,
  inspection: Header,
  context: InspectionContext,
): Finding {
  const { positionCode, photoIds, rings } = reading;
  const { id: inspectionId, lat, lng } = inspection;
  const { category, severity, description, causes } = failure;
  const id = derivedId(inspectionId, positionCode);
  const eventId = derivedId(id, 'seen_again');
  const onVehicle = context.defects.filter(({ vehicleId }) => vehicleId === inspection.vehicleId);

  // A phone can pull the server's result before it hears that its own post arrived.
  const recorded = onVehicle.find(
    (defect) => defect.id === id || defect.events.some((event) => event.id === eventId),
  );
  if (recorded) return { outcome: recorded.id === id ? 'raised' : 'linked', defect: recorded };

  const raisedAt = inspection.originalFinishedAt ?? inspection.finishedAt;
  const linked = linkedDefect(
    failure,
    onVehicle.filter((defect) => defect.positionCode === positionCode),
  );
  if (!linked) {
    const input = {
      id,
      inspectionId,
      positionCode,
      category,
      severity,
      description,
      photoIds,
      rings,
      raisedAt,
      lat,
      lng,
    };
    return {
      outcome: 'raised',
      defect: { ...raiseDefect(input, context.vehicle, context), automatic: true, causes },
    };
  }

  const at = failure.readAt ?? raisedAt;
  const sighting = newEvent(
    {
      id: eventId,
      at,
      action: 'seen_again',
      revision: linked.revision,
      note: description,
      photoIds,
      inspectionId,
    },
    context,
  );
  return {
    outcome: 'linked',
    defect: withEvidence(linked, sighting, { severity, causes, rings, isNews: isNewsTo(linked, failure) }),
  };
}

function headerOf(input: InspectionInput, { vehicle, author, receivedAt }: InspectionContext): Header {
  const started = believableTime(input.startedAt, receivedAt);
  const finished = believableTime(input.finishedAt, receivedAt);
  const startsAfterEnd = started.at > finished.at;
  return {
    id: input.id,
    vehicleId: vehicle.id,
    registration: vehicle.registration,
    scheduleId: input.scheduleId ?? null,
    inspectorId: author.id,
    inspectorName: author.name,
    startedAt: startsAfterEnd ? finished.at : started.at,
    finishedAt: finished.at,
    originalStartedAt: startsAfterEnd ? input.startedAt : started.original,
    originalFinishedAt: finished.original,
    odometerKm: input.odometerKm ?? null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    accuracyM: input.accuracyM ?? null,
    status: 'synced',
  };
}

/**
 * Grades an inspection and gives each failed reading its defect. The phone runs it at Finish and the
 * server on arrival. Ids are derived, so both name the same defects.
 */
export function assessInspection(
  input: InspectionInput,
  context: InspectionContext,
): { inspection: Inspection; findings: Finding[] } {
  const header = headerOf(input, context);
  const findings: Finding[] = [];
  const readings = input.readings.map((entered): Reading => {
    const grade = gradeReading(entered, context.settings);
    const reading = gradedReading(entered, grade, header);
    const failure = failureOf(grade, {
      inspectionId: input.id,
      readAt: reading.readAt,
      finishedAt: header.finishedAt,
    });
    if (!failure) return reading;
    const finding = findingFor(failure, reading, header, context);
    findings.push(finding);
    return { ...reading, defectId: finding.defect.id };
  });
  return {
    inspection: { ...header, worstStatus: worstReading(readings)?.status ?? null, readings },
    findings,
  };
}
