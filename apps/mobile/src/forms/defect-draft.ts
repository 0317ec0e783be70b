import { defectFieldsSchema, t, type Category, type Severity } from '@fleet-tyres/shared';
import { z } from 'zod';
import type { DefectDraft } from '../sync/drafts';

/** What a form can be opened with. */
export type DefectSeed = Partial<Omit<DefectDraft, 'kind' | 'id' | 'isAwaitingPhoto'>>;

export const newDefectDraft = (id: string, seed: DefectSeed = {}): DefectDraft => ({
  kind: 'defect',
  id,
  isAwaitingPhoto: false,
  vehicleId: null,
  inspectionId: null,
  positionCode: null,
  category: null,
  severity: null,
  description: '',
  photoIds: [],
  fix: null,
  ...seed,
});

export const defectFormSchema = z.preprocess((draft: DefectDraft) => draft, defectFieldsSchema);

/** Picking a vehicle or a tyre is not yet a report. */
export const describesAFault = ({ category, description, photoIds }: DefectDraft): boolean =>
  category !== null || description.trim() !== '' || photoIds.length > 0;

const FAULTS = {
  cut: ['damage', 'critical'],
  bulge: ['damage', 'critical'],
  flat: ['pressure', 'high'],
  lowPressure: ['pressure', 'medium'],
  wornTread: ['tread', 'medium'],
  objectInTyre: ['damage', 'high'],
  leakingValve: ['valve', 'medium'],
  looseWheelNut: ['wheel', 'critical'],
  other: ['other', 'medium'],
} satisfies Record<string, [Category, Severity]>;

export type CommonFault = keyof typeof FAULTS;
export const COMMON_FAULTS = Object.keys(FAULTS) as CommonFault[];

const stockWords = (fault: CommonFault): string => (fault === 'other' ? '' : t(`faultDescription.${fault}`));

/** The common fault that the draft still reads as. */
export const commonFaultOf = ({ category, description }: DefectDraft): CommonFault | undefined =>
  COMMON_FAULTS.find((fault) => FAULTS[fault][0] === category && description.startsWith(stockWords(fault)));

/** Fills in a common fault. It replaces another fault's stock words, and keeps whatever the user typed. */
export function withCommonFault(draft: DefectDraft, fault: CommonFault): Partial<DefectDraft> {
  const [category, severity] = FAULTS[fault];
  const stock = COMMON_FAULTS.map(stockWords).find(
    (words) => words && `${draft.description.replace(/\.\s*$/, '')}. `.startsWith(`${words}. `),
  );
  const typed = draft.description.slice(stock ? stock.length + 2 : 0);
  return { category, severity, description: [stockWords(fault), typed].filter(Boolean).join('. ') };
}
