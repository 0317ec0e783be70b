import { FAULT_DEFAULTS, defectFieldsSchema, type CommonFault, type Vehicle } from '@fleet-tyres/shared';
import { z } from 'zod';
import type { DefectDraft } from '../sync/drafts';

/** What a form can be opened with. Its severity counts as chosen by hand. */
export type DefectSeed = Partial<Omit<DefectDraft, 'kind' | 'id' | 'isAwaitingPhoto'>>;

/** What choosing a fault changes. It never touches what was typed, or a severity that was chosen by hand. */
export function withFault(draft: DefectDraft, fault: CommonFault): Partial<DefectDraft> {
  const { category, severity } = FAULT_DEFAULTS[fault];
  const isSeverityFree = draft.severity === null || draft.isSeveritySuggested;
  return { fault, category, ...(isSeverityFree && { severity, isSeveritySuggested: true }) };
}

export function newDefectDraft(id: string, seed: DefectSeed = {}): DefectDraft {
  const draft: DefectDraft = {
    kind: 'defect',
    id,
    isAwaitingPhoto: false,
    vehicleId: null,
    registration: null,
    inspectionId: null,
    positionCode: null,
    fault: null,
    category: null,
    severity: null,
    isSeveritySuggested: false,
    description: '',
    photoIds: [],
    rings: [],
    fix: null,
    ...seed,
  };
  return draft.fault ? { ...draft, ...withFault(draft, draft.fault) } : draft;
}

export const defectFormSchema = z.preprocess((draft: DefectDraft) => draft, defectFieldsSchema);

/** Picking a vehicle or a tyre is not yet a report. */
export const describesAFault = (draft: DefectDraft): boolean =>
  draft.category !== null ||
  draft.severity !== null ||
  draft.description.trim() !== '' ||
  draft.photoIds.length > 0 ||
  draft.isAwaitingPhoto;

/** The draft's tyre, if the vehicle's layout has since been changed to one without it. */
export const missingTyre = ({ positionCode }: DefectDraft, vehicle: Vehicle | undefined): string | null =>
  vehicle && !vehicle.positions.some(({ code }) => code === positionCode) ? positionCode : null;
