import * as first from './0001-first';

export const MIGRATIONS = {
  '0001-first': first,
};
