import type { z } from 'zod';
import type { Role } from '../../types/people';
import type { Call } from './call';
import { authCalls } from './auth';
import { changeCalls } from './changes';
import { defectCalls } from './defects';
import { feedCalls } from './feeds';
import { inspectionCalls } from './inspections';
import { peopleCalls } from './people';
import { reportCalls } from './reports';
import { scheduleCalls } from './schedules';
import { vehicleCalls } from './vehicles';

export type { Call };
export { FEEDS, FEED_NAMES, changedRecordsSchema, writeQuerySchema } from './feeds';
export type { ChangedRecords, FeedCallName, FeedName, FeedRecord } from './feeds';

/**
 * Every JSON call. The server's routes, its OpenAPI document and the HTTP client are all made from this
 * table. Photos and files are not JSON, and are declared in `ApiClient`.
 */
export const CALLS = {
  ...authCalls,
  ...peopleCalls,
  ...feedCalls,
  ...changeCalls,
  ...vehicleCalls,
  ...scheduleCalls,
  ...inspectionCalls,
  ...defectCalls,
  ...reportCalls,
};

export type CallName = keyof typeof CALLS;

export const roleMayCall = (role: Role, name: CallName): boolean => {
  const { roles }: Call = CALLS[name];
  return roles === null || roles.includes(role);
};

type Parts<Name extends CallName> = Extract<keyof (typeof CALLS)[Name], 'params' | 'query' | 'body'>;

/** A call's arguments as a client gives them. */
export type CallInput<Name extends CallName> = { [Part in Parts<Name>]: z.input<(typeof CALLS)[Name][Part]> };

/** A call's arguments once they are checked and tidied. */
export type CallArguments<Name extends CallName> = {
  [Part in Parts<Name>]: z.output<(typeof CALLS)[Name][Part]>;
};

export type CallReply<Name extends CallName> = z.output<(typeof CALLS)[Name]['reply']>;
