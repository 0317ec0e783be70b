/** Finds the heading row of a fleet list, and what each of its columns holds. */
import type { ColumnMatch, ImportColumn } from '@fleet-tyres/shared';
import { maxBy } from 'es-toolkit';
import { TOP_ROWS, type Cell, type SheetRow } from './sheets';

const NUMBER = '( ?(no|nr|num|number|id|ref|code)s?)?';
const PRESSURE =
  '( (target|tyre|tire|cold|recommended|inflation))* (pressures?( in)?( (psi|kpa|bar))?|psi|kpa|bar)';

/** For each column, its usual headings, and then vaguer ones that count only where there is no better. */
const HEADINGS: Record<ImportColumn, string[]> = {
  registration: [
    ` ((vehicle|veh|trailer|truck) )?(reg|regn|reg n|rego|registrations?|vrm|vrn|((licen[cs]e|number|reg|registration) ?)?plates?)( mark)?${NUMBER}`,
  ],
  fleetNumber: [` fleet${NUMBER}`, ` (unit|asset)${NUMBER}| call ?sign`],
  type: [' ((vehicle|veh|asset|unit) )?type', ' (vehicle )?(category|class|kind)'],
  layoutCode: [
    ` ((axle|wheel|tyre|tire) )?(layout|config|configuration|plan)${NUMBER}`,
    ' ((no|number) (of )?)?axles?( count)?',
  ],
  depotId: [
    ' (home )?depot( name)?',
    ' (home )?(base|site|branch|yard|garage|location|operating cent(re|er))( name)?',
  ],
  pressure: [PRESSURE, ` (front|steer)( axle)?${PRESSURE}|${PRESSURE} (front|steer)`],
  rearPressure: [` (rear|drive)( axles?)?${PRESSURE}|${PRESSURE} (rear|drive)`],
};

const PATTERNS = Object.entries(HEADINGS).map(
  ([column, patterns]) =>
    [column as ImportColumn, patterns.map((pattern) => new RegExp(`^(${pattern})$`))] as const,
);

const LONGEST_CELL = 100;

/** A cell as text. Exporters write ="004" to keep the zeros. */
export const textOf = (cell: Cell): string =>
  (cell instanceof Date ? ((cell.toJSON() as string | null) ?? '').slice(0, 10) : String(cell ?? ''))
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/\s+/g, ' ')
    .trim();

/** " reg no" for "Reg. No. (UK)" and "regNo". Each word has a space before it. */
const wordsOf = (cell: Cell): string =>
  ` ${textOf(cell)}`
    .replace(/(?<=\S.*)[([].*[)\]]/, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trimEnd();

function matchColumns(cells: readonly Cell[]): ColumnMatch {
  const headings = cells.map(wordsOf);
  const columns: ColumnMatch = {};
  for (const [column, patterns] of PATTERNS) {
    const place = patterns
      .map((pattern) => headings.findIndex((words) => pattern.test(words)))
      .find((index) => index >= 0);
    if (place !== undefined) columns[column] = place;
  }
  return columns;
}

/** Such as "Reg. No.". A list that was printed in pages has its headings on each. */
export const isRegistrationHeading = (cell: Cell): boolean => 'registration' in matchColumns([cell]);

interface Header {
  /** Absent for a list with no headings. */
  row: SheetRow | undefined;
  columns: ColumnMatch;
  /** How much it looks like the top of a fleet list. */
  score: number;
}

export function findHeader(rows: readonly SheetRow[]): Header {
  const candidates = rows.slice(0, TOP_ROWS).map((row) => {
    const columns = matchColumns(row.cells);
    const filled = row.cells.filter((cell) => textOf(cell) !== '').length;
    // The number of cells only settles a tie.
    const score =
      ('registration' in columns ? PATTERNS.length : 0) + Object.keys(columns).length + filled / (filled + 1);
    return { row, columns, score };
  });
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) return { row: undefined, columns: {}, score: 0 };
  // With no heading recognised, a row that holds digits is more likely the first vehicle.
  const isVehicle = best.score < 1 && best.row.cells.some((cell) => /\d/.test(textOf(cell)));
  return isVehicle ? { ...best, row: undefined } : best;
}
