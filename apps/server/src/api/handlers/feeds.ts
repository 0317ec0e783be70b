import { defectFeed, scheduleFeed, vehicleFeed } from '../../services/feeds';
import type { Handlers } from '../handler';

export const feedHandlers = {
  vehicleFeed: (caller, { query }) => vehicleFeed(caller, query),
  scheduleFeed: (caller, { query }) => scheduleFeed(caller, query),
  defectFeed: (caller, { query }) => defectFeed(caller, query),
} satisfies Partial<Handlers>;
