import { z } from 'zod';
import { CATEGORIES, DEFECT_ACTIONS, SEVERITIES, type DefectAction } from './defect';
import { pressureUnitSchema } from './measures';
import { ringSchema } from './ring';

/** The answers that each form offers in place of typing. */
export const PHRASES_OF = {
  acknowledge: [],
  resolve: ['replaced', 'punctureRepaired', 'inflated', 'valveReplaced', 'nutsTightened', 'noFault'],
  reopen: ['faultIsBack'],
  reject: [],
  assign: [],
  wait: [],
  amend: ['checked', 'mistake'],
  note: ['partsOrdered'],
} as const satisfies Record<DefectAction, readonly string[]>;
export type Phrase = (typeof PHRASES_OF)[DefectAction][number];

const typed = z.string().default('');

/** What an action's form holds, valid or not. Phones store it in drafts, so a new field needs a default. */
export const actionEntrySchema = z.object({
  action: z.enum(DEFECT_ACTIONS),
  phrases: z.array(z.enum(Object.values(PHRASES_OF).flat())).default([]),
  /** One of `actionChoices`. */
  choice: z.string().nullable().default(null),
  /** Only the fields that were touched. */
  changes: z
    .object({
      severity: z.enum(SEVERITIES),
      category: z.enum(CATEGORIES),
      positionCode: z.string().nullable(),
      vehicleId: z.string(),
    })
    .partial()
    .default({}),
  tread: typed,
  pressure: typed,
  /** The unit that `pressure` was typed in, since the organisation's can change under a draft. */
  pressureUnit: pressureUnitSchema.default('kPa'),
  removedTread: typed,
  dateCode: typed,
  note: typed,
  photoIds: z.array(z.string()).default([]),
  rings: z.array(ringSchema).default([]),
});
export type ActionEntry = z.infer<typeof actionEntrySchema>;
