/** What is wrong with a tyre, as data, and the words that every card, row and alert gives it. */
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
  Partial<Pick<Defect, 'fault' | 'causes'>> & { description?: string | null };

const sentencesOf = (text: string): string[] => text.split(/\.(?:\s+|$)/).filter(Boolean);

/** Clients that send no `fault` start a sentence of the description with its name. */
function faultsInWords(description: string): CommonFault[] {
  const sentences = sentencesOf(description.toLowerCase().replaceAll(' the ', ' '));
  return COMMON_FAULTS.filter((fault) => {
    const name = new RegExp(`^${t(`fault.${fault}`).toLowerCase()}\\b`);
    return sentences.some((sentence) => name.test(sentence));
  });
}

/** Every fault that someone who reads the defect is told of. */
export function faultsNamedBy({ fault, causes = [], category, description }: Described): CommonFault[] {
  const named = [
    ...causes.map((cause) => cause.fault),
    fault,
    ...faultsInWords(description ?? ''),
    FAULT_OF_CATEGORY[category],
  ];
  return [...new Set(named.filter((each) => each != null).filter((each) => each !== 'other'))];
}

/** Worst first, then newest. A fault that is found twice keeps its latest figures and its worst severity. */
export function joinCauses(known: readonly DefectCause[], found: readonly DefectCause[]): DefectCause[] {
  const latest = new Map<string, DefectCause>();
  for (const cause of [...found, ...known].sort((a, b) => compareText(b.at, a.at))) {
    const key = cause.fault ?? cause.text;
    const later = latest.get(key) ?? cause;
    latest.set(key, { ...later, severity: worseSeverity(later.severity, cause.severity) });
  }
  return [...latest.values()].sort((a, b) => severityRank(b.severity) - severityRank(a.severity));
}

/** The reporter's own words, without those that a cause repeats. */
export function reportedWords({ fault, description, causes = [] }: Described): string[] {
  const chosen = fault && fault !== 'other' && !causes.some((cause) => cause.fault === fault);
  const repeated = new Set(causes.flatMap(({ text }) => sentencesOf(text)));
  return [
    ...(chosen ? [t(`fault.${fault}`)] : []),
    ...sentencesOf(description ?? '').filter((words) => !repeated.has(words)),
  ];
}

function wordsWorstFirst(defect: Described): string[] {
  const { fault, severity, category, causes = [] } = defect;
  const reportRank = severityRank(fault ? worseSeverity(severity, FAULT_DEFAULTS[fault].severity) : severity);
  const found = causes.flatMap(({ text }) => sentencesOf(text));
  const reported = reportedWords(defect);
  const reportLeads = causes.every((cause) => severityRank(cause.severity) < reportRank);
  const words = [...new Set(reportLeads ? [...reported, ...found] : [...found, ...reported])];
  return words.length > 0 ? words : [t(`category.${category}`)];
}

/** The worst thing known to be wrong, such as "Bulge". Never empty. */
export const defectHeadline = (defect: Described): string => wordsWorstFirst(defect)[0] ?? '';

/** Everything known to be wrong, worst first, such as "Bulge. Missing valve cap". Never empty. */
export const defectSummary = (defect: Described): string => wordsWorstFirst(defect).join('. ');
