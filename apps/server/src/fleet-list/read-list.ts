import { isUtf8 } from 'node:buffer';
import { LIMITS, type ColumnMatch } from '@fleet-tyres/shared';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { findHeader, textOf } from './headings';
import { fileRefusal, parseSheets, type Sheet, type SheetRow } from './sheets';

export interface FleetList {
  headings: string[];
  columns: ColumnMatch;
  /** Those under the headings. */
  rows: SheetRow[];
  otherSheets: string[];
}

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 3, 4]);
const DELIMITERS = [',', ';', '\t', '|'] as const;
const TOP_CHARACTERS = 20_000;

/** The one that gives the best headings. Counting separators is misled by a title or by decimal commas. */
const delimiterOf = (text: string): string =>
  maxBy(
    DELIMITERS.filter((delimiter) => text.includes(delimiter)),
    (delimiter) => {
      const { data } = Papa.parse<string[]>(text.slice(0, TOP_CHARACTERS), {
        delimiter,
        skipEmptyLines: 'greedy',
      });
      return findHeader(data.map((cells, number) => ({ number, cells }))).score;
    },
  ) ?? ',';

function sheetsOf(file: Buffer): Promise<Sheet[]> {
  if (file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) return parseSheets({ bytes: file });
  if (!isUtf8(file) || file.includes(0)) throw fileRefusal('notText');
  const text = new TextDecoder().decode(file).replace(/\r{1,2}\n|\r/g, '\n');
  return parseSheets({ text, delimiter: delimiterOf(text) });
}

/** Opens a CSV file, or the sheet of a workbook that looks most like a fleet list. `chosen` corrects the match. */
export async function readFleetList(file: Buffer, chosen: ColumnMatch = {}): Promise<FleetList> {
  const sheets = (await sheetsOf(file)).filter(({ rows }) => rows.length > 0);
  const best = maxBy(
    sheets.map((sheet) => ({ sheet, ...findHeader(sheet.rows) })),
    ({ score }) => Math.floor(score),
  );
  if (!best) throw fileRefusal('empty');
  const rows = best.sheet.rows.filter(({ number }) => number > (best.row?.number ?? 0));
  if (rows.length > LIMITS.importRows) throw fileRefusal('tooManyRows');
  return {
    headings:
      best.row?.cells.map(textOf) ?? maxBy(rows, ({ cells }) => cells.length)?.cells.map(() => '') ?? [],
    columns: { ...best.columns, ...chosen },
    rows,
    otherSheets: sheets.filter((sheet) => sheet !== best.sheet).map(({ name }) => name),
  };
}
