import {
  addDays,
  derivedId,
  formatDate,
  planSchedules,
  plannedVehicles,
  readNumber,
  refusal,
  repeatDaysSchema,
  roleMayCall,
  t,
} from '@fleet-tyres/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Callout } from '../../components/controls/Callout';
import { FormChoice, FormField } from '../../components/controls/FormField';
import { FormScreen } from '../../components/controls/FormScreen';
import { Question } from '../../components/controls/Sheet';
import { Toggle } from '../../components/controls/Toggle';
import { scheduleFormSchema } from '../../forms/schedule-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { DateChoice } from './DateChoice';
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
  const [savedIds, setSavedIds] = useState(new Set<string>());
  const guard = useLeaveGuard(formState.isDirty);

  const [addsSecondSeries, setAddsSecondSeries] = useState(false);
  const [pastDate, setPastDate] = useState<{ answer: (isMeant: boolean) => void } | null>(null);

  const others = useLive(workspace.schedules).filter(
    (schedule) => schedule.status === 'open' && !savedIds.has(schedule.id),
  );
  const repeatDays = readNumber(useWatch({ control, name: 'repeatDays' }), repeatDaysSchema).value;
  const plan = planSchedules(vehicles.value, { dueDate: due.value, repeatDays }, others);
  const { vehicleIds, leftOut } = plannedVehicles(plan, addsSecondSeries);

  const save = handleSubmit(async ({ dueDate, assigneeId }) => {
    if (vehicleIds.length === 0) throw refusal('invalid', t('scheduling.addsNothing'));
    const isMeant = dueDate >= today || (await new Promise<boolean>((answer) => setPastDate({ answer })));
    setPastDate(null);
    if (!isMeant) return;
    const inputs = vehicleIds.map((id) => ({
      id: derivedId(formId, id),
      vehicleId: id,
      dueDate,
      assigneeId,
      repeatDays,
    }));
    setSavedIds(new Set(inputs.map(({ id }) => id)));
    await workspace.addSchedules(inputs);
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
      <DateChoice label={t('app.schedules.calendar')} date={due.value} onChange={due.onChange} />
      <FormChoice
        control={control}
        name="assigneeId"
        label={t('app.schedules.assignee')}
        options={assignees.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormField control={control} name="repeatDays" label={t('app.schedules.repeat')} inputMode="numeric" />
      <Callout tone="brand" message={leftOut} />
      {plan.repeating.length > 0 && (
        <Toggle
          label={t('scheduling.secondSeries', { count: plan.repeating.length })}
          isOn={addsSecondSeries}
          onChange={setAddsSecondSeries}
        />
      )}
      {pastDate && (
        <Question
          title={t('scheduling.past.title', { date: formatDate(due.value) })}
          help={t('scheduling.past.detail')}
          answers={[{ label: t('scheduling.past.confirm'), onPress: () => pastDate.answer(true) }]}
          closeLabel={t('app.leave.stay')}
          onClose={() => pastDate.answer(false)}
        />
      )}
    </FormScreen>
  );
}
