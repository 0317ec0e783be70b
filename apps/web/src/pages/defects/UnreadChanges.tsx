import {
  changesToRead,
  eventByline,
  eventLines,
  seenOf,
  t,
  type ActionContext,
  type DefectAction,
  type DefectEvent,
} from '@fleet-tyres/shared';
import { Alert, Checkbox, Form, type CheckboxChangeEvent } from 'antd';
import type { ReactNode } from 'react';
import type { Step } from '../../hooks/useDefectStep';

interface Props {
  action: DefectAction;
  begunAt: Step['seen'];
  context: ActionContext;
}

/** What happened to the defect under an open form. Only ticking the box moves the form's `seen` past it. */
export function UnreadChanges({ action, begunAt, context: { defect, user, settings } }: Props): ReactNode {
  const since = (seen: Step['seen']): DefectEvent[] =>
    changesToRead(defect.events, { ...seen, action }, user.id);
  const changes = since(begunAt);
  const list = changes.map((event) => (
    <div key={event.id} className="typed">
      <strong>{eventByline(event)}</strong>
      {['', ...eventLines(event, settings.pressureUnit)].join('\n')}
    </div>
  ));
  return (
    changes.length > 0 && (
      <>
        <Alert type="warning" showIcon title={t('workshop.changed.title')} description={list} />
        <Form.Item
          name="seen"
          getValueProps={(seen: Step['seen']) => ({ checked: since(seen).length === 0 })}
          getValueFromEvent={({ target }: CheckboxChangeEvent) => (target.checked ? seenOf(defect) : begunAt)}
        >
          <Checkbox>{t('workshop.changed.read')}</Checkbox>
        </Form.Item>
      </>
    )
  );
}
