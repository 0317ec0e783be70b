import type { Handlers } from '../handler';
import { authHandlers } from './auth';
import { defectHandlers } from './defects';
import { feedHandlers } from './feeds';
import { inspectionHandlers } from './inspections';
import { peopleHandlers } from './people';
import { photoHandlers } from './photos';
import { reportHandlers } from './reports';
import { scheduleHandlers } from './schedules';
import { statusHandlers } from './status';
import { vehicleHandlers } from './vehicles';

/** One for each route: a route without a handler, or a reply of the wrong shape, does not compile. */
export const HANDLERS: Handlers = {
  ...authHandlers,
  ...defectHandlers,
  ...feedHandlers,
  ...inspectionHandlers,
  ...peopleHandlers,
  ...photoHandlers,
  ...reportHandlers,
  ...scheduleHandlers,
  ...statusHandlers,
  ...vehicleHandlers,
};
