import { availableActions, derivedId, t, type Defect } from '@fleet-tyres/shared';
import { Button } from 'antd';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { useTask } from '../../hooks/useTask';
import { StepDialog, stepName, type WrittenAction } from './StepDialog';
import { useDefectStep } from './useDefectStep';

export function DefectSteps({ defect }: { defect: Defect }): ReactNode {
  const { user } = useMe();
  const send = useDefectStep();
  // The dialog keeps the defect as it was when opened, whatever a refresh then brings.
  const [writing, setWriting] = useState<{ action: WrittenAction; defect: Defect } | null>(null);
  const acknowledging = useTask(() =>
    send({
      id: derivedId(defect.id, 'acknowledge', user.id, String(defect.revision)),
      defect,
      action: 'acknowledge',
    }),
  );

  const actions = availableActions(user.role, defect.status);
  const mayAcknowledge = actions.includes('acknowledge');
  const written = actions.map((action) => (action === 'acknowledge' ? 'resolve' : action));
  return (
    <div className="row steps">
      {mayAcknowledge && (
        <Button type="primary" {...acknowledging}>
          {t('action.acknowledge')}
        </Button>
      )}
      {written.map((action) => (
        <Button
          key={action}
          type={action === 'resolve' && !mayAcknowledge ? 'primary' : 'default'}
          danger={action === 'reject'}
          onClick={() => setWriting({ action, defect })}
        >
          {stepName(action, defect)}
        </Button>
      ))}
      {writing && <StepDialog {...writing} onClose={() => setWriting(null)} />}
    </div>
  );
}
