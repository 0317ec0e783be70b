import {
  actionName,
  derivedId,
  offeredActions,
  seenOf,
  type Defect,
  type DefectAction,
} from '@fleet-tyres/shared';
import { Button } from 'antd';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useDefectStep } from '../../hooks/useDefectStep';
import { useMe } from '../../hooks/useMe';
import { useTask } from '../../hooks/useTask';
import { StepDialog } from './StepDialog';

const rejectLast = (actions: DefectAction[]): DefectAction[] =>
  partition(actions, (action) => action !== 'reject').flat();

export function DefectSteps({ defect }: { defect: Defect }): ReactNode {
  const { user } = useMe();
  const send = useDefectStep();
  const [writing, setWriting] = useState<DefectAction | null>(null);
  const acknowledging = useTask(() =>
    send({
      id: derivedId(defect.id, 'acknowledge', user.id, String(defect.revision)),
      defect,
      seen: seenOf(defect),
      fields: { action: 'acknowledge', photoIds: [] },
    }),
  );

  return (
    <div className="row steps">
      {rejectLast(offeredActions(user, defect)).map((action, index) => (
        <Button
          key={action}
          type={index === 0 && (action === 'acknowledge' || action === 'resolve') ? 'primary' : 'default'}
          danger={action === 'reject'}
          {...(action === 'acknowledge' ? acknowledging : { onClick: () => setWriting(action) })}
        >
          {actionName(action, user, defect)}
        </Button>
      ))}
      {writing && <StepDialog action={writing} defect={defect} onClose={() => setWriting(null)} />}
    </div>
  );
}
