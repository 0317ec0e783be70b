import { createInstance } from 'i18next';
import { app } from './app';
import { cli } from './cli';
import { domain } from './domain';
import { invalid } from './invalid';
import { outbox } from './outbox';
import { portal } from './portal';
import { report } from './report';
import { server } from './server';

const english = { ...domain, invalid, app, cli, outbox, portal, report, server };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const wording = createInstance();
void wording.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // Each destination (React, HTML, CSV) escapes for itself.
  interpolation: { escapeValue: false },
});

export const t = wording.t;
