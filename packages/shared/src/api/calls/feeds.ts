import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { defectSchema } from '../../types/defect';
import { ROLES } from '../../types/people';
import { scheduleSchema } from '../../types/schedule';
import { feedOf, feedQuerySchema, listChangesOf, type Feed, type ListChanges } from '../../types/transport';
import { vehicleSchema } from '../../types/vehicle';

/**
 * The lists that a client follows with `since=`, in the order that a phone pulls them. Each one's call and
 * handler, its part in a write's reply and its cache on a phone are made from this table.
 */
export const FEEDS = {
  defects: { call: 'defectFeed', record: defectSchema },
  schedules: { call: 'scheduleFeed', record: scheduleSchema },
  vehicles: { call: 'vehicleFeed', record: vehicleSchema },
} as const;

export type FeedName = keyof typeof FEEDS;
export type FeedCallName<Name extends FeedName = FeedName> = (typeof FEEDS)[Name]['call'];
export type FeedRecord<Name extends FeedName> = z.output<(typeof FEEDS)[Name]['record']>;

export const FEED_NAMES = Object.keys(FEEDS) as FeedName[];

const callOf = <Name extends FeedName>(name: Name) => ({
  route: `GET /${name}` as const,
  roles: ROLES,
  query: feedQuerySchema,
  reply: feedOf<unknown>(FEEDS[name].record) as z.ZodType<Feed<FeedRecord<Name>>>,
});

export const feedCalls = Object.fromEntries(FEED_NAMES.map((name) => [FEEDS[name].call, callOf(name)])) as {
  [Name in FeedName as FeedCallName<Name>]: ReturnType<typeof callOf<Name>>;
};

/** What one write changed in each feed. `asOf` is as in a feed's page. */
export type ChangedRecords = { asOf: number } & { [Name in FeedName]?: ListChanges<FeedRecord<Name>> };

export const changedRecordsSchema = z.object({
  asOf: z.number(),
  ...mapValues(FEEDS, ({ record }) => listChangesOf<unknown>(record).optional()),
}) as z.ZodType<ChangedRecords>;

/** Any write takes this. Its reply then has `changedRecords` beside its own fields. */
export const writeQuerySchema = z.object({ withChanges: z.stringbool().optional() });
