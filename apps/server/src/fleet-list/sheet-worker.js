/**
 * Parses one file in a thread of its own, so that no file can stall the server or exhaust its memory.
 * It is JavaScript because Node starts it directly. `sheets.ts` has the types of both messages.
 */
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { Unzip, UnzipInflate } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

const { source, limits } = workerData;
const ZIP_STEP_BYTES = 8192;

const refusal = (problem, row) => Object.assign(new Error(problem), { refusal: { problem, row } });

const isBlank = (cell) => cell === null || String(cell).trim() === '';

function addRow(rows, number, cells) {
  if (cells.every(isBlank)) return;
  if (rows.push({ number, cells: cells.slice(0, limits.columns) }) > limits.rows)
    throw refusal('tooManyRows');
}

function csvSheets({ text, delimiter }) {
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw refusal('openQuote', number);
      addRow(rows, number, data);
    },
  });
  return [{ name: '', rows }];
}

/** Counts what really comes out, since the sizes that an archive states can be false. */
function checkUnpackedSize(bytes) {
  let size = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, part) => {
      if (error) throw error;
      size += part.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += ZIP_STEP_BYTES) {
    archive.push(bytes.subarray(start, start + ZIP_STEP_BYTES), start + ZIP_STEP_BYTES >= bytes.length);
    if (size > limits.unpackedBytes) throw refusal('unpacksTooFar');
  }
}

async function workbookSheets({ bytes }) {
  checkUnpackedSize(bytes);
  return (await readWorkbook(Buffer.from(bytes))).map(({ sheet, data }) => {
    const rows = [];
    data.forEach((cells, index) => addRow(rows, index + 1, cells));
    return { name: sheet, rows };
  });
}

try {
  parentPort.postMessage({ sheets: 'bytes' in source ? await workbookSheets(source) : csvSheets(source) });
} catch (error) {
  parentPort.postMessage(error.refusal ?? { problem: 'notWorkbook' });
}
