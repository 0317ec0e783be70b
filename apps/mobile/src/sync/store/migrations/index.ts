import { toFormat2 } from './format-2';

/** For each sort of value that a format changed, by its shape's name: how to get there from the one before. */
export type Migration = Partial<Record<string, (value: never) => unknown>>;

/**
 * In order, from format 1. Never edit a released one. A new field with a default needs a new format too,
 * though that migration may be empty.
 */
export const MIGRATIONS: readonly Migration[] = [toFormat2];

export const CURRENT_FORMAT = MIGRATIONS.length + 1;
