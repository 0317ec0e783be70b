import {
  acknowledgeBefore,
  derivedId,
  eventNotice,
  followUpOf,
  t,
  type ActionFields,
  type Defect,
  type DefectEvent,
  type EventInput,
  type Me,
  type Seen,
} from '@fleet-tyres/shared';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { App } from 'antd';
import { partition } from 'es-toolkit';
import { api } from '../api/session';

export interface Step {
  /** Made before the first try, so that a second after a lost reply adds nothing. */
  id: string;
  defect: Defect;
  /** The defect as its author last read it. */
  seen: Seen;
  fields: ActionFields;
  /** All that was entered, in words. */
  inWords?: string | null;
}

/** A repair is judged against readings by its time, and this computer's clock may be wrong. */
function timeOnServer(cache: QueryClient): string {
  const me = cache.getQueryState<Me>(['me']);
  const offsetMs = me?.data ? Date.parse(me.data.serverTime) - me.dataUpdatedAt : 0;
  return new Date(Date.now() + offsetMs).toISOString();
}

/** The id of a form's first entry, or of its nth correction. */
const entryId = (id: string, count: number): string => (count === 0 ? id : derivedId(id, String(count)));

function entriesStored({ events }: Defect, id: string): DefectEvent[] {
  const stored: DefectEvent[] = [];
  for (const event of events) if (event.id === entryId(id, stored.length)) stored.push(event);
  return stored;
}

/** Resolving an open defect acknowledges it first. An entry corrected after a lost reply follows the first. */
async function sendStep({ id, defect, seen, fields, inWords }: Step, at: string): Promise<Defect> {
  const send = (body: EventInput): Promise<Defect> => api.addDefectEvent({ params: { id: defect.id }, body });
  const stamp = { ...seen, at };
  const event = { ...fields, ...stamp, id };
  const first = entriesStored(defect, id).length === 0 && acknowledgeBefore(event, defect);
  if (first) await send(first);
  const now = await send(event);

  const stored = entriesStored(now, id);
  const followUp = followUpOf(stored, fields, inWords);
  return followUp ? send({ ...followUp, ...stamp, id: entryId(id, stored.length) }) : now;
}

/** Sends a step and says what came of it. */
export function useDefectStep(): (step: Step) => Promise<void> {
  const cache = useQueryClient();
  const { message, modal } = App.useApp();

  return async (step) => {
    const { action } = step.fields;
    const now = await sendStep(step, timeOnServer(cache));
    if (!now.withheld) cache.setQueryData(['defect', now.id], now);

    const [taken, noted] = partition(entriesStored(now, step.id), (event) => event.action === action);
    const notice = eventNotice(now, taken.at(-1)?.id ?? step.id);
    if (notice) modal.warning({ title: t('portal.defects.tooLate'), content: notice });
    else if (noted.length > 0) {
      modal.warning({
        title: t('portal.defects.alreadySaved'),
        content: t(action === 'resolve' ? 'portal.defects.repairStands' : 'portal.defects.firstStands'),
      });
    } else void message.success(t(`portal.defects.done.${action}`));
  };
}
