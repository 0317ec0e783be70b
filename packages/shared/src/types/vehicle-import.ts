import { z } from 'zod';
import { t } from '../i18n';
import { readNumber } from '../rules/typed-numbers';
import { likelyTargetSchema } from '../rules/vehicle-form';
import { vehicleFieldsSchema, vehicleSchema } from './vehicle';

/** What a column of a fleet list can hold. */
const importColumnSchema = z.enum([...vehicleFieldsSchema.keyof().options, 'pressure', 'rearPressure']);
export const IMPORT_COLUMNS = importColumnSchema.options;
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** The place of each, counting from 0. Null, or absent, where the list has none. */
const columnMatchSchema = z.partialRecord(importColumnSchema, z.int().min(0).nullable());
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

const jsonSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(t('vehicleImport.badColumns'));
    return z.NEVER;
  }
});

const typedTargetSchema = z
  .string()
  .transform((text, context) => {
    const { value, error } = readNumber(text, likelyTargetSchema('kPa'));
    if (error) context.addIssue(error);
    return value;
  })
  .pipe(z.number());

/** The text fields of the form. The type, layout, target and depot are for rows that lack them. */
export const importOptionsSchema = vehicleFieldsSchema
  .pick({ type: true, layoutCode: true, depotId: true })
  .extend({
    dryRun: z.stringbool(),
    targetKpa: typedTargetSchema,
    columns: jsonSchema.pipe(columnMatchSchema),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const vehicleImportSchema = z.object({
  added: z.number(),
  unchanged: z.number(),
  /** Rows are numbered as a spreadsheet shows them. */
  problems: z.array(z.object({ row: z.number(), message: z.string() })),
  /** The registrations, among those left unchanged, that are archived. */
  archived: z.array(z.string()),
  /** One for each column, blank where it has none. */
  headings: z.array(z.string()),
  columns: columnMatchSchema,
  /** The workbook's other sheets that hold something. They are not read. */
  otherSheets: z.array(z.string()),
  /** The first few vehicles to be added. */
  preview: z.array(vehicleSchema.extend({ row: z.number() })),
});
export type VehicleImport = z.infer<typeof vehicleImportSchema>;
