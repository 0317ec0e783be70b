import { Readable } from 'node:stream';
import { addDefectEvent } from '../../services/defect-events';
import { exportDefects } from '../../services/defect-export';
import { searchDefects } from '../../services/defect-search';
import { addDefect, getDefect, withdrawPhoto } from '../../services/defects';
import type { Handlers } from '../handler';

export const defectHandlers = {
  addDefect: (caller, { body }) => addDefect(caller, body),
  addDefectEvent: (caller, { params, body }) => addDefectEvent(caller, params.id, body),
  searchDefects: (caller, { query }) => searchDefects(caller, query),
  getDefect: (caller, { params }) => getDefect(caller, params.id),
  withdrawPhoto: (caller, { params }) => withdrawPhoto(caller, params.id),
  async downloadDefectsCsv(caller, { query, reply }) {
    const chunks = await exportDefects(caller, query);
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="defects.csv"');
    return Readable.from(chunks, { objectMode: false });
  },
} satisfies Partial<Handlers>;
