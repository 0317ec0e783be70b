import { FEEDS, FEED_NAMES, type FeedCallName } from '@fleet-tyres/shared';
import type { Caller } from '../../services/change';
import { pullFeed, type FeedQuery } from '../../services/feeds';
import type { Handlers } from '../handler';

export const feedHandlers = Object.fromEntries<unknown>(
  FEED_NAMES.map((name) => [
    FEEDS[name].call,
    (caller: Caller, { query }: { query: FeedQuery }) => pullFeed(caller, name, query),
  ]),
) as Handlers<FeedCallName>;
