/** From a row of a fleet list to a vehicle, or to the reason why it gives none. */
import {
  USUAL_BUILDS,
  axlesOf,
  positionsWith,
  t,
  vehicleFieldsSchema,
  type Depot,
  type ImportColumn,
  type ImportOptions,
  type VehicleFields,
} from '@fleet-tyres/shared';
import { readLayout, readPressures, readRegistration, readType, type Read } from './cells';
import { isRegistrationHeading, textOf } from './headings';
import type { FleetList } from './read-list';
import type { SheetRow } from './sheets';

interface Context extends Pick<FleetList, 'headings' | 'columns'> {
  defaults: ImportOptions;
  activeDepots: readonly Pick<Depot, 'id' | 'name'>[];
}

/** The registration is known even where the rest is at fault, since a vehicle that exists needs no more. */
export type ListedRow = { row: number; registration?: string } & (
  { fields: VehicleFields } | { problem: string }
);

const MEANS_BLANK = /^(\p{Pd}*|\?|#?n\/?a|null|none)$/iu;

function readFleetNumber(text: string): Read<string> {
  const { error } = vehicleFieldsSchema.shape.fleetNumber.safeParse(text);
  return error ? { cause: error.issues[0]?.message ?? '' } : { value: text };
}

/** Null for a row that only repeats the headings. */
export function readRow({ number: row, cells }: SheetRow, context: Context): ListedRow | null {
  const { headings, columns, defaults, activeDepots } = context;
  const problems: string[] = [];

  /** A blank cell gives `otherwise`. */
  function read<Value>(
    column: ImportColumn,
    parse: (text: string, heading: string) => Read<Value>,
    otherwise?: Read<Value>,
  ): Value | undefined {
    const place = columns[column] ?? -1;
    const text = textOf(cells[place]);
    const isBlank = MEANS_BLANK.test(text);
    const isDate = cells[place] instanceof Date;
    const result = isBlank
      ? otherwise
      : isDate
        ? { cause: t('vehicleImport.row.isDate') }
        : parse(text, headings[place] ?? '');
    if (!result || 'value' in result) return result?.value;
    const { cause } = result;
    problems.push(
      isBlank
        ? cause
        : t('vehicleImport.row.cell', { column: t(`vehicleImport.column.${column}`), text, cause }),
    );
    return undefined;
  }

  function readDepot(text: string): Read<string> {
    const depot = activeDepots.find(({ name }) => textOf(name).toLowerCase() === text.toLowerCase());
    return depot ? { value: depot.id } : { cause: t('vehicleImport.row.depot') };
  }

  const registrationAt = columns.registration ?? -1;
  const plate = textOf(cells[registrationAt]);
  if (plate && (plate === headings[registrationAt] || isRegistrationHeading(plate))) return null;
  if (cells.slice(headings.length).some(textOf)) return { row, problem: t('vehicleImport.row.extraCells') };

  const registration = read('registration', readRegistration);
  if (!registration) return { row, problem: problems[0] ?? t('vehicleImport.row.noRegistration') };
  const fleetNumber = read('fleetNumber', readFleetNumber) ?? null;
  const type = read(
    'type',
    readType,
    defaults.type ? { value: defaults.type } : { cause: t('vehicleImport.row.noType') },
  );
  const usualDepotId = defaults.depotId ?? (activeDepots.length === 1 ? activeDepots[0]?.id : undefined);
  const depotId = read(
    'depotId',
    readDepot,
    usualDepotId ? { value: usualDepotId } : { cause: t('vehicleImport.row.noDepot') },
  );

  const usual = USUAL_BUILDS[type ?? 'rigid'];
  const usualLayout = defaults.layoutCode ?? usual.layoutCode;
  // The dialog's layout describes the dialog's type: a van with "2 axles" is not a rigid's 2-4.
  const likely = type === (defaults.type ?? type) ? [usualLayout, usual.layoutCode] : [usual.layoutCode];
  const layoutCode = read('layoutCode', (text) => readLayout(text, likely), { value: usualLayout });
  if (!type || !depotId || !layoutCode) return { row, registration, problem: problems.join('; ') };

  const axles = axlesOf(layoutCode).length;
  const [front = 0, ...others] =
    read('pressure', (text, heading) => readPressures(text, heading, axles)) ??
    (defaults.targetKpa ? [defaults.targetKpa] : usual.targetsKpa);
  const rear = read('rearPressure', (text, heading) => readPressures(text, heading, axles - 1)) ?? others;
  if (problems.length > 0) return { row, registration, problem: problems.join('; ') };

  const positions = positionsWith(layoutCode, [front, ...rear]);
  const fields: Required<VehicleFields> = { registration, fleetNumber, type, depotId, layoutCode, positions };
  return { row, registration, fields };
}
