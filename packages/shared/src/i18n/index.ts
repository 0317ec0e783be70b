import { createInstance } from 'i18next';
import { english } from './english';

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
