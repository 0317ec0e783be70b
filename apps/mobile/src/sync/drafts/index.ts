/** Forms that are not sent yet. Each has the id of the record that it will become. */
import { z } from 'zod';
import { actionDraftSchema } from './action';
import { defectDraftSchema } from './defect';
import { inspectionDraftSchema } from './inspection';

export type * from './action';
export type * from './defect';
export type * from './fields';
export type * from './inspection';

/** Shape only: a draft holds whatever was typed, valid or not. */
export const draftSchema = z.discriminatedUnion('kind', [
  defectDraftSchema,
  actionDraftSchema,
  inspectionDraftSchema,
]);
export type Draft = z.infer<typeof draftSchema>;

export const photosOfDraft = (draft: Draft): string[] =>
  draft.kind === 'inspection' ? draft.readings.flatMap((reading) => reading.photoIds) : draft.photoIds;
