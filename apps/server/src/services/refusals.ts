import { refusal, t, type ApiError } from '@fleet-tyres/shared';
import { ownersOf, type OwnedTable } from '../db/queries/organisations';
import type { Scope } from './change';

export const notFound = (): ApiError => refusal('not_found', t('server.notFound'));

export const forbidden = (): ApiError => refusal('forbidden', t('server.forbidden'));

export const unauthorised = (): ApiError => refusal('unauthorised', t('server.unauthorised'));

export const invalidField = (field: string, message: string): ApiError =>
  refusal('invalid', message, { fields: { [field]: message } });

/** The record, which must exist and be the organisation's own. */
export function owned<Row extends { orgId: string }>(
  { orgId }: Pick<Scope, 'orgId'>,
  row: Row | undefined,
): Row {
  if (row?.orgId !== orgId) throw notFound();
  return row;
}

/** Which of the ids are stored already. Any use of another organisation's id is refused. */
export async function storedIds(
  scope: Scope,
  table: OwnedTable,
  ids: readonly (string | null | undefined)[],
): Promise<Set<string>> {
  const given = new Set(ids.filter((id) => id != null));
  const rows = await ownersOf(scope.db, table, [...given]);
  return new Set(rows.map((row) => owned(scope, row).id));
}

/** For ids of records that may be yet to arrive. */
export async function refuseForeign(...lookup: Parameters<typeof storedIds>): Promise<void> {
  await storedIds(...lookup);
}

/** For ids of records that must be there. Absent ids are passed over. */
export async function requireStored(...lookup: Parameters<typeof storedIds>): Promise<void> {
  const stored = await storedIds(...lookup);
  if (lookup[2].some((id) => id != null && !stored.has(id))) throw notFound();
}
