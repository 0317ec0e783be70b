import { formatPlace, t, type Inspection } from '@fleet-tyres/shared';

export function describePlace({ accuracyM, ...coordinates }: Inspection): string {
  const place = formatPlace(coordinates);
  if (place === null) return t('noLocation');
  return accuracyM === null ? place : t('app.inspection.accuracy', { place, metres: Math.round(accuracyM) });
}
