import { acknowledgeBefore, t, type Defect, type DefectAction, type EventInput } from '@fleet-tyres/shared';
import { useQueryClient } from '@tanstack/react-query';
import { App } from 'antd';
import { api } from '../../api/session';

export interface Step {
  /** Made before the first try, so that a second after a lost reply adds nothing. */
  id: string;
  /** As its author saw it. */
  defect: Defect;
  action: DefectAction;
  note?: string | null;
  photoIds?: string[];
}

/** Sends a step and says what came of it. Resolving an open defect acknowledges it first. */
export function useDefectStep(): (step: Step) => Promise<void> {
  const cache = useQueryClient();
  const { message, modal } = App.useApp();

  return async ({ defect, photoIds = [], ...fields }) => {
    const send = (body: EventInput): Promise<Defect> =>
      api.addDefectEvent({ params: { id: defect.id }, body });
    const event = { ...fields, photoIds, at: new Date().toISOString(), revision: defect.revision };
    const first = acknowledgeBefore(event, defect);
    if (first) await send(first);
    const now = await send(event);
    cache.setQueryData(['defect', now.id], now);

    if (now.events.some(({ id, applied }) => id === event.id && applied)) {
      void message.success(t(`portal.defects.done.${event.action}`));
    } else {
      modal.warning({
        title: t('portal.defects.tooLate'),
        content: t('portal.defects.tooLateDetail', { status: t(`defectStatus.${now.status}`) }),
      });
    }
  };
}
