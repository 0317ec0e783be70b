import { t, type Inspection } from '@fleet-tyres/shared';

export function describePlace({ lat, lng, accuracyM }: Inspection): string {
  if (lat === null || lng === null) return t('noLocation');
  const place = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return accuracyM === null ? place : t('app.inspection.accuracy', { place, metres: Math.round(accuracyM) });
}
