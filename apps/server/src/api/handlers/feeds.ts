import { FEEDS, FEED_NAMES, type FeedCallName } from '@fleet-tyres/shared';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../../services/change';
import { pullFeed, type FeedQuery } from '../../services/feeds';
import type { Handlers } from '../handler';

export const feedHandlers = Object.fromEntries<unknown>(
  FEED_NAMES.map((name) => [
    FEEDS[name].call,
    async (caller: Caller, { query, request }: { query: FeedQuery; request: FastifyRequest }) => {
      await request.server.changes.waitForTurn(caller.user);
      return pullFeed(caller, name, query);
    },
  ]),
) as Handlers<FeedCallName>;
