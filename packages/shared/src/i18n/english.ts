import { alertMail } from './alert-mail';
import { app } from './app';
import { cli } from './cli';
import { defectField } from './defect-field';
import { domain } from './domain';
import { invalid } from './invalid';
import { outbox } from './outbox';
import { people } from './people';
import { photoProblem } from './photo-problem';
import { portal } from './portal';
import { report } from './report';
import { scheduling } from './scheduling';
import { server } from './server';
import { tyre } from './tyre';
import { vehicleForm } from './vehicle-form';
import { vehicleHistory } from './vehicle-history';
import { vehicleImport } from './vehicle-import';
import { workshop } from './workshop';

export const english = {
  ...domain,
  alertMail,
  app,
  cli,
  defectField,
  invalid,
  outbox,
  people,
  photoProblem,
  portal,
  report,
  scheduling,
  server,
  tyre,
  vehicleForm,
  vehicleHistory,
  vehicleImport,
  workshop,
};
