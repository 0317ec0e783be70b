/** Reads a type, a layout and pressures as fleet lists write them. */
import {
  LAYOUT_CODES,
  VEHICLE_TYPES,
  axlesOf,
  layoutName,
  readTarget,
  registrationKey,
  registrationSchema,
  t,
  type GaugeUnit,
  type VehicleType,
} from '@fleet-tyres/shared';

/** A cell's value, or why it has none. */
export type Read<Value> = { value: Value } | { cause: string };

/** Valid as registrations, but in a list they are a footer, the title of a section or a gap. */
const NOT_REGISTRATIONS = [
  /^((SUB|GRAND)?TOTALS?\d*|\d+(VEHICLES|ROWS)|PAGE\d+(OF\d+)?|SUM|COUNT|END)$/,
  /^(VEHICLE|TRACTOR|UNIT|TRAILER|RIGID|TRUCK|LORRIE|VAN|BUSE|COACHE)S$/,
  /^(TB[ACD]|UNKNOWN|SOLD|SPARE)$/,
];

export function readRegistration(text: string): Read<string> {
  const { data, error } = registrationSchema.safeParse(text);
  if (error) return { cause: error.issues[0]?.message ?? '' };
  return NOT_REGISTRATIONS.some((pattern) => pattern.test(registrationKey(data)))
    ? { cause: t('vehicleImport.row.notRegistration') }
    : { value: data };
}

const TYPE_WORDS: Record<VehicleType, RegExp> = {
  tractor: /\b(tractors?|artic|prime mover)\b|^unit$/i,
  trailer: /\b((semi)?trailers?|trl)\b/i,
  rigid: /\brigids?\b/i,
  van: /\b(vans?|lcv)\b/i,
  bus: /\b((mini)?bus|coach)(es)?\b/i,
};

export function readType(text: string): Read<VehicleType> {
  const [value, another] = VEHICLE_TYPES.filter((type) => TYPE_WORDS[type].test(text));
  return value && !another ? { value } : { cause: t('vehicleImport.row.type') };
}

/** "02-Apr", "Feb-04", "02/02/2004" or a day's serial number. */
const LOOKS_LIKE_DATE =
  /^\d{5}$|^\d+[-/. ][a-z]{3}\b|^[a-z]{3}[-/. ]\d|^\d+[/.]\d+[/.]\d+|\b0\d\b|\b\d{4}\b/i;

/** "2-4", "2+4" or a layout's name. A number of axles, or "6x2", says too little unless one of `likely` has that many. */
export function readLayout(text: string, likely: readonly string[]): Read<string> {
  if (/^[24]([ +\p{Pd}]+[24]){1,8}$/u.test(text)) return { value: text.split(/\D+/).join('-') };
  const [, count, wheelEnds] = /^(?:(\d)(?:[.,]0+)?(?:[ -]?axles?)?|(\d\d?) ?[x×] ?\d)$/i.exec(text) ?? [];
  const axles = Number(count ?? Number(wheelEnds) / 2);
  const fitting = likely.find((code) => axlesOf(code).length === axles);
  if (fitting) return { value: fitting };
  const [named, another] = LAYOUT_CODES.filter((code) => layoutName(code) === text.toLowerCase());
  if (named && !another) return { value: named };
  return { cause: t(LOOKS_LIKE_DATE.test(text) ? 'vehicleImport.row.isDate' : 'vehicleImport.row.layout') };
}

const UNITS: GaugeUnit[] = ['kPa', 'psi', 'bar'];

const unitIn = (text: string): GaugeUnit | undefined =>
  UNITS.find((unit) => text.toLowerCase().includes(unit.toLowerCase()));

/** With no unit stated the figure gives it: no tyre's pressure in one unit is a tyre's pressure in another. */
function readKpa(figure: string, stated: GaugeUnit | undefined): Read<number> {
  const unit = stated ?? UNITS.find((each) => readTarget(figure, each).value !== null) ?? 'kPa';
  const { value, error = '' } = readTarget(figure, unit);
  return value === null ? { cause: error } : { value };
}

/** "120", "8,5 bar", or one for each axle as "120/110/100". They are given in kPa, one for each axle. */
export function readPressures(text: string, heading: string, axles: number): Read<number[]> {
  const figures = text.replace(/kpa|psi|bar/gi, '').split('/');
  if (figures.length !== 1 && figures.length !== axles)
    return { cause: t('vehicleImport.row.pressureCount', { axles }) };
  const value: number[] = [];
  for (const figure of figures) {
    const read = readKpa(figure, unitIn(text) ?? unitIn(heading));
    if ('cause' in read) return read;
    value.push(...Array<number>(axles / figures.length).fill(read.value));
  }
  return { value };
}
