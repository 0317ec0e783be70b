/** What is wrong with a tyre, as data, and the words that every card, row and alert gives it. */
import { memoize } from 'es-toolkit';
import { t } from '../i18n';
import {
  COMMON_FAULTS,
  type Category,
  type CommonFault,
  type Defect,
  type DefectCause,
  type Severity,
} from '../types/defect';
import { compareText, severityRank, worseSeverity } from './queue';

/** The category of each common fault, and the severity that it suggests. */
export const FAULT_DEFAULTS: Record<CommonFault, { category: Category; severity: Severity }> = {
  cut: { category: 'damage', severity: 'critical' },
  bulge: { category: 'damage', severity: 'critical' },
  cordShowing: { category: 'damage', severity: 'critical' },
  flat: { category: 'pressure', severity: 'critical' },
  lowPressure: { category: 'pressure', severity: 'medium' },
  wornTread: { category: 'tread', severity: 'medium' },
  objectInTyre: { category: 'damage', severity: 'high' },
  leakingValve: { category: 'valve', severity: 'medium' },
  looseWheelNut: { category: 'wheel', severity: 'critical' },
  other: { category: 'other', severity: 'medium' },
};

/** A reading can fail on tread or on pressure in only one way, so the category alone names the fault. */
const FAULT_OF_CATEGORY: Partial<Record<Category, CommonFault>> = {
  tread: 'wornTread',
  pressure: 'lowPressure',
};

/** A stored defect, or a report that is yet to be sent. */
type Described = Pick<Defect, 'category' | 'severity'> &
  Partial<Pick<Defect, 'fault' | 'causes' | 'automatic' | 'events'>> & { description?: string | null };

/** The stop in "approx. 5 cm" ends no sentence. */
export const sentencesOf = (text: string): string[] => text.split(/\.(?:\s+(?![\sa-z\d])|$)/).filter(Boolean);

const startsWithName = memoize((fault: CommonFault) => new RegExp(`^${t(`fault.${fault}`)}\\b`, 'i'));

/** Clients that send no `fault` start a sentence of the description with its name. */
function faultsInWords(description: string): CommonFault[] {
  const sentences = sentencesOf(description.replaceAll(' the ', ' '));
  return COMMON_FAULTS.filter((fault) => sentences.some((sentence) => startsWithName(fault).test(sentence)));
}

/** Every fault that someone who reads the defect is told of. */
export function faultsNamedBy({
  fault,
  causes = [],
  category,
  description,
}: Omit<Described, 'severity'>): CommonFault[] {
  const named = [
    ...causes.map((cause) => cause.fault),
    fault,
    ...faultsInWords(description ?? ''),
    FAULT_OF_CATEGORY[category],
  ];
  return [...new Set(named.filter((each) => each != null).filter((each) => each !== 'other'))];
}

/** Worst first, then those that name a fault, then newest. A fault that is found twice keeps its latest figures and its worst severity. */
export function joinCauses(known: readonly DefectCause[], found: readonly DefectCause[]): DefectCause[] {
  const latest = new Map<string, DefectCause>();
  for (const cause of [...found, ...known].sort((a, b) => compareText(b.at, a.at))) {
    const key = cause.fault ?? cause.text;
    const later = latest.get(key) ?? cause;
    latest.set(key, { ...later, severity: worseSeverity(later.severity, cause.severity) });
  }
  return [...latest.values()].sort(
    (a, b) => severityRank(b.severity) - severityRank(a.severity) || Number(!a.fault) - Number(!b.fault),
  );
}

/** The reporter's own words, without those that a cause repeats. */
export function reportedWords({ fault, description, automatic, causes = [] }: Described): string[] {
  if (automatic && causes.length > 0) return [];
  const chosen = fault && fault !== 'other' && !causes.some((cause) => cause.fault === fault);
  const repeated = new Set(causes.flatMap(({ text }) => sentencesOf(text)));
  return [
    ...(chosen ? [t(`fault.${fault}`)] : []),
    ...sentencesOf(description ?? '').filter((words) => !repeated.has(words)),
  ];
}

/** How serious the report was by itself, before any reading or duplicate joined it. */
export function reportedSeverity(defect: Described): Severity {
  const { severity, events = [] } = defect;
  const joined = events.findIndex(({ action }) => action === 'seen_again' || action === 'merged');
  const own =
    (joined >= 0 && events.slice(joined).find(({ previous }) => previous?.severity)?.previous?.severity) ||
    severity;
  return faultsNamedBy({ ...defect, causes: [] })
    .map((fault) => FAULT_DEFAULTS[fault].severity)
    .reduce(worseSeverity, own);
}

/** Between equals, a cause leads if it names its fault. */
function reportLeads(defect: Described, worst: DefectCause | undefined): boolean {
  if (!worst) return true;
  const worseBy = severityRank(reportedSeverity(defect)) - severityRank(worst.severity);
  return worseBy > 0 || (worseBy === 0 && !worst.fault);
}

function wordsWorstFirst(defect: Described): string[] {
  const { category, causes = [] } = defect;
  const found = causes.flatMap(({ text }) => sentencesOf(text));
  const reported = reportedWords(defect);
  const words = [
    ...new Set(reportLeads(defect, causes[0]) ? [...reported, ...found] : [...found, ...reported]),
  ];
  return words.length > 0 ? words : [t(`category.${category}`)];
}

/** The worst thing known to be wrong, such as "Bulge". Never empty. */
export const defectHeadline = (defect: Described): string => wordsWorstFirst(defect)[0] ?? '';

/** Everything known to be wrong, worst first, such as "Bulge. Missing valve cap". Never empty. */
export const defectSummary = (defect: Described): string => wordsWorstFirst(defect).join('. ');
