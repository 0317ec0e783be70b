import {
  changesToRead,
  eventByline,
  eventLines,
  seenOf,
  t,
  type ActionContext,
  type DefectAction,
  type DefectEvent,
  type Seen,
} from '@fleet-tyres/shared';
import { Alert, Checkbox, Form, type CheckboxChangeEvent } from 'antd';
import type { ReactNode } from 'react';

interface Props {
  action: DefectAction;
  begunAt: Seen;
  context: ActionContext;
}

/** What happened to the defect under an open form. Only ticking the box moves the form's `seen` past it. */
export function UnreadChanges({ action, begunAt, context: { defect, user, settings } }: Props): ReactNode {
  const since = (seen: Seen): DefectEvent[] => changesToRead(defect.events, { ...seen, action }, user.id);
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
          getValueProps={(seen: Seen) => ({ checked: since(seen).length === 0 })}
          getValueFromEvent={({ target }: CheckboxChangeEvent) => (target.checked ? seenOf(defect) : begunAt)}
        >
          <Checkbox>{t('workshop.changed.read')}</Checkbox>
        </Form.Item>
      </>
    )
  );
}
