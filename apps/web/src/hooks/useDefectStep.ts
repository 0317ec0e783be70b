import {
  acknowledgeBefore,
  derivedId,
  eventNotice,
  followUpOf,
  t,
  type ActionFields,
  type Defect,
  type EventInput,
} from '@fleet-tyres/shared';
import { useQueryClient } from '@tanstack/react-query';
import { App } from 'antd';
import { api } from '../api/session';

export interface Step {
  /** Made before the first try, so that a second after a lost reply adds nothing. */
  id: string;
  defect: Defect;
  /** The defect as its author last read it. */
  seen: Pick<EventInput, 'revision' | 'seenEventId'>;
  fields: ActionFields;
  /** All that was entered, in words. */
  inWords?: string | null;
}

/** Sends a step and says what came of it. Resolving an open defect acknowledges it first. */
export function useDefectStep(): (step: Step) => Promise<void> {
  const cache = useQueryClient();
  const { message, modal } = App.useApp();

  return async ({ id, defect, seen, fields, inWords }) => {
    const send = (body: EventInput): Promise<Defect> =>
      api.addDefectEvent({ params: { id: defect.id }, body });
    const storedIn = ({ events }: Defect): Defect['events'][number] | undefined =>
      events.find((stored) => stored.id === id);
    const stamp = { ...seen, at: new Date().toISOString() };
    const event = { ...fields, ...stamp, id };
    const first = !storedIn(defect) && acknowledgeBefore(event, defect);
    if (first) await send(first);
    let now = await send(event);

    const stored = storedIn(now);
    const followUp = stored && followUpOf(stored, fields, inWords);
    const followUpId = derivedId(id, JSON.stringify(fields));
    if (followUp) now = await send({ ...followUp, ...stamp, id: followUpId });
    if (!now.withheld) cache.setQueryData(['defect', now.id], now);

    const isOnlyNoted = followUp && followUp.action !== fields.action;
    const notice = eventNotice(now, followUp && !isOnlyNoted ? followUpId : id);
    if (notice) modal.warning({ title: t('portal.defects.tooLate'), content: notice });
    else if (isOnlyNoted) {
      modal.warning({
        title: t('portal.defects.alreadySaved'),
        content: t(
          fields.action === 'resolve' ? 'portal.defects.repairStands' : 'portal.defects.firstStands',
        ),
      });
    } else void message.success(t(`portal.defects.done.${fields.action}`));
  };
}
