import type { Category, Defect, Severity } from '../types/defect';
import type { Inspection, InspectionInput, Reading, ReadingInput } from '../types/inspection';
import type { Receipt, VehicleRef } from './capture';
import { believableTime } from './clock';
import { gradeReading, worstReading, type Grade, type GradingSettings } from './grading';
import { derivedId } from './ids';
import { newEvent, raiseDefect } from './lifecycle';
import { byQueueOrder, isUnresolved, isUrgent, severityRank } from './queue';

export interface Fault {
  category: Category;
  severity: Severity;
  description: string;
}

/** The defect that a grade amounts to. Only a failure raises it without being asked. */
export function faultOf({ status, causes }: Grade): Fault | null {
  const deciding = causes.filter((cause) => cause.status === status);
  if (!deciding[0]) return null;
  const { category } = deciding[0];
  const severity = status !== 'fail' ? 'medium' : category === 'damage' ? 'critical' : 'high';
  return { category, severity, description: `${deciding.map(({ text }) => text).join('. ')}.` };
}

/** What one failed reading did. */
export interface Finding {
  outcome: 'raised' | 'linked';
  /** The defect as it now stands. */
  defect: Defect;
  /** It is new, or has just risen to high or critical, so the workshop is told. */
  alerts: boolean;
}

export interface InspectionContext extends Receipt {
  vehicle: VehicleRef;
  settings: GradingSettings;
  /** The vehicle's unresolved defects, and those raised from or resolved after this inspection. */
  defects: readonly Defect[];
}

type Header = Omit<Inspection, 'readings' | 'worstStatus'>;

function linkedDefect(fault: Fault, onTyre: Defect[], inspection: Header): Defect | undefined {
  const isFromHere = (defect: Defect): boolean => defect.inspectionId === inspection.id;
  const isSameKind = (defect: Defect): boolean => defect.category === fault.category;
  const wasRepairedSince = (defect: Defect): boolean =>
    defect.resolvedAt !== null &&
    severityRank(defect.severity) >= severityRank(fault.severity) &&
    (isFromHere(defect) || defect.resolvedAt > inspection.finishedAt);

  const unresolved = onTyre.filter(isUnresolved);
  return (
    unresolved.filter(isFromHere).find(isSameKind) ??
    unresolved.find(isFromHere) ??
    unresolved.find(isSameKind) ??
    onTyre.filter(isSameKind).find(wasRepairedSince)
  );
}

function findingFor(
  fault: Fault,
  reading: ReadingInput,
  inspection: Header,
  context: InspectionContext,
): Finding {
  const { positionCode, photoIds } = reading;
  const id = derivedId(inspection.id, positionCode);
  const onTyre = context.defects
    .filter((defect) => defect.vehicleId === inspection.vehicleId && defect.positionCode === positionCode)
    .sort(byQueueOrder);
  const eventId = derivedId(id, 'seen_again');

  // A phone can pull the server's result before it hears that its own post arrived.
  const recorded = onTyre.find(
    (defect) => defect.id === id || defect.events.some((event) => event.id === eventId),
  );
  if (recorded) return { outcome: recorded.id === id ? 'raised' : 'linked', defect: recorded, alerts: false };

  const { vehicleId, lat, lng } = inspection;
  const at = inspection.originalFinishedAt ?? inspection.finishedAt;
  const linked = linkedDefect(fault, onTyre, inspection);
  if (!linked) {
    const input = {
      ...fault,
      id,
      vehicleId,
      inspectionId: inspection.id,
      positionCode,
      photoIds,
      raisedAt: at,
      lat,
      lng,
    };
    return {
      outcome: 'raised',
      defect: { ...raiseDefect(input, context.vehicle, context), automatic: true },
      alerts: true,
    };
  }

  const sighting = newEvent(
    {
      id: eventId,
      at,
      action: 'seen_again',
      revision: linked.revision,
      note: fault.description,
      photoIds,
      inspectionId: inspection.id,
    },
    context,
  );
  const rises = isUnresolved(linked) && severityRank(fault.severity) > severityRank(linked.severity);
  const risen = rises ? { severity: fault.severity, revision: linked.revision + 1 } : {};
  const defect = { ...linked, ...risen, events: [...linked.events, sighting] };
  return { outcome: 'linked', defect, alerts: rises && isUrgent(defect) };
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

const removedTread = ({ removed, removedTreadMm, treadMm }: ReadingInput): number | null =>
  removed ? (removedTreadMm ?? (treadMm ? Math.min(...treadMm) : null)) : null;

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
  const readings = input.readings.map((reading): Reading => {
    const grade = gradeReading(reading, context.settings);
    const fault = grade.status === 'fail' ? faultOf(grade) : null;
    const finding = fault && findingFor(fault, reading, header, context);
    if (finding) findings.push(finding);
    return {
      ...reading,
      inspectionId: input.id,
      treadMm: reading.treadMm ?? null,
      pressureKpa: reading.pressureKpa ?? null,
      removedTreadMm: removedTread(reading),
      status: grade.status,
      reasons: grade.causes.map(({ text }) => text),
      defectId: finding?.defect.id ?? null,
    };
  });
  return {
    inspection: { ...header, worstStatus: worstReading(readings)?.status ?? null, readings },
    findings,
  };
}
