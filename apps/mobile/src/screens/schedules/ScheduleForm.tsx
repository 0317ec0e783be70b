import { addDays, derivedId, formatDate, roleMayCall, t } from '@fleet-tyres/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Card } from '../../components/controls/Card';
import { FormChoice, FormField } from '../../components/controls/FormField';
import { FormScreen } from '../../components/controls/FormScreen';
import { Stepper } from '../../components/controls/Stepper';
import { scheduleFormSchema } from '../../forms/schedule-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { VehiclesChoice } from './VehiclesChoice';

const SHORTCUTS = [
  ['today', 0],
  ['tomorrow', 1],
  ['inAWeek', 7],
  ['inFourWeeks', 28],
] as const;

export function ScheduleForm({ route }: ScreenProps<'ScheduleForm'>): ReactElement {
  const workspace = useWorkspace();
  const today = useToday();
  const assignees = useLive(workspace.users).filter(({ role }) => roleMayCall(role, 'addInspection'));
  const inspectors = assignees.filter(({ role }) => role === 'inspector');
  const { vehicleId } = route.params;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: {
      vehicleIds: vehicleId ? [vehicleId] : [],
      dueDate: today,
      assigneeId: (inspectors.length === 1 ? inspectors[0]?.id : undefined) ?? '',
      repeatDays: '',
    },
  });
  const { field: vehicles } = useController({ control, name: 'vehicleIds' });
  const { field: due } = useController({ control, name: 'dueDate' });
  // Saving again after a failure names the same schedules, so none is made twice.
  const [formId] = useState(workspace.newId);
  const guard = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({ vehicleIds, ...terms }) => {
    await workspace.addSchedules(
      vehicleIds.map((id) => ({ ...terms, id: derivedId(formId, id), vehicleId: id })),
    );
    guard.leaveSaved();
  });

  return (
    <FormScreen title={t('app.schedules.title')} guard={guard} errors={formState.errors} onSave={save}>
      <VehiclesChoice
        chosenIds={vehicles.value}
        error={formState.errors.vehicleIds?.message}
        onChange={vehicles.onChange}
      />
      <FormChoice
        control={control}
        name="dueDate"
        label={t('app.schedules.dueDate')}
        options={SHORTCUTS.map(([key, days]) => ({
          value: addDays(today, days),
          label: t(`app.schedules.${key}`),
        }))}
      />
      <Card style={{ padding: 4 }}>
        <Stepper
          value={formatDate(due.value)}
          backLabel={t('app.schedules.earlier')}
          forwardLabel={t('app.schedules.later')}
          onStep={(days) => due.onChange(addDays(due.value, days))}
        />
      </Card>
      <FormChoice
        control={control}
        name="assigneeId"
        label={t('app.schedules.assignee')}
        options={assignees.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormField control={control} name="repeatDays" label={t('app.schedules.repeat')} inputMode="numeric" />
    </FormScreen>
  );
}
