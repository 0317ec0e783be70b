import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useAttempt } from '../../hooks/useAttempt';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from './Button';
import { Callout } from './Callout';
import { Body, Screen } from './Screen';
import { Question } from './Sheet';

interface Props {
  title: string;
  guard: LeaveGuard;
  errors: FieldErrors;
  onSave: () => Promise<unknown>;
  children: ReactNode;
}

/** A form that keeps no draft, so it asks before its changes are lost. */
export function FormScreen({ title, guard, errors, onSave, children }: Props): ReactElement {
  const { run, isBusy, error } = useAttempt();
  return (
    <Screen
      title={title}
      footer={
        <>
          <Callout message={error ?? (Object.keys(errors).length > 0 ? t('app.checkEntries') : null)} />
          <Button label={t('app.save')} isBusy={isBusy} onPress={() => run(onSave)} />
        </>
      }
    >
      <Body>{children}</Body>
      {guard.isAsking && (
        <Question
          title={t('app.leave.changes')}
          answers={[{ label: t('app.discard'), tone: 'danger', onPress: guard.leave }]}
          closeLabel={t('app.leave.stay')}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
