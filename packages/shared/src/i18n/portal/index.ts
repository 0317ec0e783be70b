import { common } from './common';
import { defects } from './defects';
import { organisation } from './organisation';
import { reports } from './reports';
import { schedules } from './schedules';
import { signIn } from './sign-in';
import { vehicles } from './vehicles';

/** The web portal. */
export const portal = {
  ...common,
  ...defects,
  ...organisation,
  ...reports,
  ...schedules,
  ...signIn,
  ...vehicles,
};
