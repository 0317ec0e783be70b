import * as first from './0001-first';
import * as peopleAndSeries from './0004-people-and-series';

export const MIGRATIONS = {
  '0001-first': first,
  '0004-people-and-series': peopleAndSeries,
};
