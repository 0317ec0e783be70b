import * as first from './0001-first';
import * as workshop from './0002-workshop';
import * as readingsAndUnlistedVehicles from './0003-readings-and-unlisted-vehicles';
import * as peopleAndSeries from './0004-people-and-series';
import * as signInAndMail from './0005-sign-in-and-mail';

export const MIGRATIONS = {
  '0001-first': first,
  '0002-workshop': workshop,
  '0003-readings-and-unlisted-vehicles': readingsAndUnlistedVehicles,
  '0004-people-and-series': peopleAndSeries,
  '0005-sign-in-and-mail': signInAndMail,
};
