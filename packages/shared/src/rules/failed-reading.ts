/** What a failed reading amounts to, and which defect already stands for it. */
import type { Category, CommonFault, Defect, DefectCause, Severity } from '../types/defect';
import { FAULT_DEFAULTS, faultsNamedBy, sentencesOf } from './causes';
import type { Cause, Grade } from './grading';
import { byQueueOrder, isUnresolved, isWorse, lastApplied } from './queue';

export interface Fault {
  category: Category;
  severity: Severity;
  description: string;
}

const severityOf = ({ status, category }: Cause): Severity =>
  status !== 'fail' ? 'medium' : category === 'damage' ? 'critical' : 'high';

const decidingCauses = ({ status, causes }: Grade): Cause[] =>
  causes.filter((cause) => cause.status === status);

/** The defect that a grade amounts to. Only a failure raises it without being asked. */
export function faultOf(grade: Grade): Fault | null {
  const deciding = decidingCauses(grade);
  const [worst] = deciding;
  if (!worst) return null;
  return {
    category: worst.category,
    severity: severityOf(worst),
    description: `${deciding.map(({ text }) => text).join('. ')}.`,
  };
}

const FAULT_OF_KIND: Partial<Record<Cause['kind'], CommonFault>> = {
  cut: 'cut',
  bulge: 'bulge',
  tread: 'wornTread',
  pressure: 'lowPressure',
};

const commonFaultOf = ({ kind }: Cause): CommonFault | null => FAULT_OF_KIND[kind] ?? null;

type Report = Parameters<typeof faultsNamedBy>[0] & Pick<Defect, 'severity'>;

/** A report that was filled in from a tyre's step has the cause's own sentence. */
const names = (report: Report, { fault, text }: Pick<DefectCause, 'fault' | 'text'>): boolean =>
  faultsNamedBy(report).some((named) => named === fault) ||
  sentencesOf(report.description ?? '').includes(text);

/** The failures of a grade that none of a tyre's reports names at their severity or above. */
export const unreportedCauses = (grade: Grade, reports: readonly Report[]): Cause[] =>
  grade.causes.filter(
    (cause) =>
      cause.status === 'fail' &&
      !reports.some(
        (report) =>
          names(report, { ...cause, fault: commonFaultOf(cause) }) &&
          !isWorse(severityOf(cause), report.severity),
      ),
  );

interface Occasion {
  inspectionId: string;
  readAt: string | null;
  finishedAt: string;
}

export interface Failure extends Fault, Occasion {
  causes: DefectCause[];
}

export function failureOf(grade: Grade, occasion: Occasion): Failure | null {
  const fault = grade.status === 'fail' && faultOf(grade);
  if (!fault) return null;
  const at = occasion.readAt ?? occasion.finishedAt;
  const causes = decidingCauses(grade).map((cause) => ({
    fault: commonFaultOf(cause),
    severity: severityOf(cause),
    text: cause.text,
    at,
  }));
  return { ...fault, ...occasion, causes };
}

/** The reading has a cause that the defect does not name. */
export const isNewsTo = (defect: Defect, { causes }: Failure): boolean =>
  causes.some((cause) => !names(defect, cause));

function wasResolvedAfter(defect: Defect, { inspectionId, readAt, finishedAt }: Failure): boolean {
  if (!defect.resolvedAt) return false;
  // With no time of its own, a reading is taken to be as old as the report that was made from it.
  if (!readAt && defect.inspectionId === inspectionId) return true;
  // A repair from a phone with a wrong clock has its time of arrival, and may have been done long before.
  return !lastApplied(defect, 'resolve')?.originalAt && defect.resolvedAt > (readAt ?? finishedAt);
}

/** Mending a cut does nothing for a bulge, and finding no fault mends nothing. A new tyre answers everything. */
function repairAnswers(defect: Defect, { causes }: Failure): boolean {
  const outcome = defect.repair?.outcome;
  if (outcome === 'replaced' || outcome === 'no_fault') return outcome === 'replaced';
  const isVague = faultsNamedBy(defect).length === 0;
  const isOfCategory = ({ fault }: DefectCause): boolean =>
    fault !== null && FAULT_DEFAULTS[fault].category === defect.category;
  return causes.every((cause) => names(defect, cause) || (isVague && isOfCategory(cause)));
}

/** The defect, among those of its tyre, that a failed reading joins. With none, it raises its own. */
export function linkedDefect(failure: Failure, onTyre: readonly Defect[]): Defect | undefined {
  const isFromHere = (defect: Defect): boolean => defect.inspectionId === failure.inspectionId;
  const namesWorstCause = (defect: Defect): boolean =>
    failure.causes.slice(0, 1).some((worst) => names(defect, worst));
  const isSameKind = (defect: Defect): boolean =>
    defect.category === failure.category || namesWorstCause(defect);
  const wasRepairedSince = (defect: Defect): boolean =>
    !isWorse(failure.severity, defect.severity) &&
    wasResolvedAfter(defect, failure) &&
    repairAnswers(defect, failure);

  const inOrder = [...onTyre].sort(byQueueOrder);
  const unresolved = inOrder.filter(isUnresolved);
  return (
    unresolved.filter(isFromHere).find(isSameKind) ??
    unresolved.find(isFromHere) ??
    unresolved.find(namesWorstCause) ??
    unresolved.find(isSameKind) ??
    inOrder.filter(isSameKind).find(wasRepairedSince)
  );
}
