import {
  SEVERITIES,
  isUnresolved,
  readOdometer,
  t,
  type Defect,
  type Finding,
  type GradingSettings,
  type Inspection,
  type TyreState,
  type Vehicle,
} from '@fleet-tyres/shared';
import type { InspectionDraft } from '../sync/drafts';
import { doubtedOdometer } from './inspection-draft';
import { checkReading } from './reading-draft';

/** The steps that stand in the way of submitting. The diagram lets an inspector jump past any of them. */
export function unfinishedSteps(
  draft: InspectionDraft,
  settings: GradingSettings,
  vehicle: Vehicle | undefined,
): { step: number; name: string; problem: string }[] {
  const slip = doubtedOdometer(draft, vehicle);
  const odometerProblem = slip
    ? t(`app.inspection.odometerSlip.${slip}`)
    : readOdometer(draft.odometer).error;
  return [
    { name: t('app.inspection.odometerLabel'), problem: odometerProblem },
    ...draft.readings.map((reading) => ({
      name: reading.position.code,
      problem: checkReading(reading, settings, vehicle?.tyres).problem,
    })),
  ].flatMap(({ name, problem }, step) => (problem ? { step, name, problem } : []));
}

/** What submitting will do, a sentence at a time, the most serious first. */
export function describeFindings(findings: readonly Finding[]): string[] {
  const raised = [...SEVERITIES].reverse().flatMap((severity) => {
    const count = findings.filter(
      ({ outcome, defect }) => outcome === 'raised' && defect.severity === severity,
    ).length;
    return count === 0
      ? []
      : t('app.inspection.willRaise', { count, severity: t(`severity.${severity}`).toLowerCase() });
  });
  const linked = findings
    .filter(({ outcome }) => outcome === 'linked')
    .map(({ defect }) =>
      t(isUnresolved(defect) ? 'app.inspection.willLink' : 'app.inspection.willLinkRepaired', {
        code: defect.positionCode ?? '',
      }),
    );
  return [...raised, ...linked];
}

/** What submitting does not put right, so that a clean inspection never passes for a clean vehicle. */
export function describeLeftOver(
  { id, worstStatus, readings }: Inspection,
  findings: readonly Finding[],
  { tyres, unresolved }: { tyres: readonly TyreState[]; unresolved: readonly Defect[] },
): string[] {
  const skippedFailures = readings.filter(
    ({ positionCode, treadMm, status }) =>
      !treadMm &&
      status !== 'fail' &&
      tyres.some((tyre) => tyre.positionCode === positionCode && tyre.status === 'fail'),
  );
  const count = unresolved.filter(
    (defect) => defect.inspectionId !== id && !findings.some((finding) => finding.defect.id === defect.id),
  ).length;
  return [
    ...(worstStatus ? [] : [t('app.inspection.nothingMeasured')]),
    ...skippedFailures.map(({ positionCode }) => t('app.inspection.stillFails', { code: positionCode })),
    ...(count > 0 ? [t('app.inspection.stillOpen', { count })] : []),
  ];
}
