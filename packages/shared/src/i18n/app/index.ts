import { account } from './account';
import { common } from './common';
import { defectForm } from './defect-form';
import { defects } from './defects';
import { inspection } from './inspection';
import { outbox } from './outbox';
import { photos } from './photos';
import { reports } from './reports';
import { schedules } from './schedules';
import { signIn } from './sign-in';
import { start } from './start';
import { today } from './today';
import { vehicles } from './vehicles';

/** The phone app's screens. */
export const app = {
  ...account,
  ...common,
  ...defectForm,
  ...defects,
  ...inspection,
  ...outbox,
  ...photos,
  ...reports,
  ...schedules,
  ...signIn,
  ...start,
  ...today,
  ...vehicles,
};
