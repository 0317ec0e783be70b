import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LIMITS, refusal, t, type ApiError } from '@fleet-tyres/shared';
import pLimit from 'p-limit';

export type Cell = string | number | boolean | Date | null | undefined;

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** Without its blank rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

type Source = { bytes: Uint8Array } | { text: string; delimiter: string };

const SIZE_PROBLEMS = ['tooLarge', 'tooManyRows', 'unpacksTooFar'] as const;
type FileProblem =
  | (typeof SIZE_PROBLEMS)[number]
  | 'missing'
  | 'notText'
  | 'notWorkbook'
  | 'openQuote'
  | 'empty'
  | 'noRegistration';

type Answer = { sheets: Sheet[] } | { problem: FileProblem; row?: number };

/** The headings, and any title above them, are among this many rows. */
export const TOP_ROWS = 30;

const SHEET_LIMITS = {
  rows: LIMITS.importRows + TOP_ROWS,
  columns: 200,
  unpackedBytes: LIMITS.importUnpackedBytes,
};

export function fileRefusal(problem: FileProblem, row = 0): ApiError {
  const message = t(`vehicleImport.file.${problem}`, { row });
  const isSize = SIZE_PROBLEMS.some((each) => each === problem);
  return refusal(isSize ? 'too_large' : 'invalid', message, { fields: { file: message } });
}

const oneAtATime = pLimit(1);

export const parseSheets = (source: Source): Promise<Sheet[]> =>
  oneAtATime(async () => {
    // By way of the parent folder, which finds it from the source and from the bundle alike.
    const worker = new Worker(new URL('../fleet-list/sheet-worker.js', import.meta.url), {
      workerData: { source, limits: SHEET_LIMITS },
      resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 },
      execArgv: [],
    });
    try {
      const [answer] = (await once(worker, 'message')) as [Answer];
      if ('problem' in answer) throw fileRefusal(answer.problem, answer.row);
      return answer.sheets;
    } catch (error) {
      throw (error as { code?: string }).code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? fileRefusal('unpacksTooFar')
        : error;
    } finally {
      await worker.terminate();
    }
  });
