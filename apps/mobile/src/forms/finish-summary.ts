import {
  SEVERITIES,
  isUnresolved,
  readOdometer,
  t,
  type Finding,
  type GradingSettings,
} from '@fleet-tyres/shared';
import type { InspectionDraft } from '../sync/drafts';
import { isUnconfirmedDrop } from './inspection-draft';
import { checkReading } from './reading-draft';

/** The steps that stand in the way of submitting. The diagram lets an inspector jump past any of them. */
export function unfinishedSteps(
  draft: InspectionDraft,
  settings: GradingSettings,
  previousKm: number | null,
): { step: number; name: string; problem: string }[] {
  const odometerProblem = isUnconfirmedDrop(draft, previousKm)
    ? t('app.inspection.lowerTitle')
    : readOdometer(draft.odometer).error;
  return [
    { name: t('app.inspection.odometerLabel'), problem: odometerProblem },
    ...draft.readings.map((reading) => ({
      name: reading.position.code,
      problem: checkReading(reading, settings).problem,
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
