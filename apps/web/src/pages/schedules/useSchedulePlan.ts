import {
  allPages,
  derivedId,
  idSchema,
  planSchedules,
  plannedVehicles,
  refusal,
  scheduleInputSchema,
  t,
  type Schedule,
} from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import { App } from 'antd';
import { isEqual, partition } from 'es-toolkit';
import { useState } from 'react';
import { v4 } from 'uuid';
import { z } from 'zod';
import { api } from '../../api/session';
import { inCalls } from './in-calls';

export const planSchema = z.object({
  vehicleIds: z.array(idSchema).min(1, t('invalid.vehicle')),
  ...scheduleInputSchema.omit({ id: true, vehicleId: true }).shape,
  addsSecondSeries: z.boolean(),
});
type Plan = z.infer<typeof planSchema>;

const fetchOpen = (): Promise<Schedule[]> =>
  allPages((after) => api.searchSchedules({ query: { view: 'open', after } }));

/** `others` are the open schedules, less any that an unanswered save of this form made. */
export function useSchedulePlan(): { others: Schedule[]; save: (plan: Plan) => Promise<void> } {
  const { message } = App.useApp();
  const { data: open = [] } = useQuery({ queryKey: ['openSchedules'], queryFn: fetchOpen });
  const [tries, setTries] = useState<{ id: string; plan: Plan }[]>([]);
  const isOwn = ({ id, vehicleId }: Schedule): boolean =>
    tries.some((tried) => derivedId(tried.id, vehicleId) === id);

  async function save(plan: Plan): Promise<void> {
    const { vehicleIds: chosen, addsSecondSeries, ...terms } = plan;
    const [own, others] = partition(await fetchOpen(), isOwn);
    const { vehicleIds } = plannedVehicles(planSchedules(chosen, terms, others), addsSecondSeries);
    if (vehicleIds.length === 0) throw refusal('invalid', t('scheduling.addsNothing'));

    // The same entry again keeps its ids, and so doubles nothing. A corrected one replaces what the last made.
    const last = tries.at(-1);
    const tryId = last && isEqual(last.plan, plan) ? last.id : v4();
    if (tryId !== last?.id) {
      await inCalls(own, (some) => api.cancelSchedules({ body: { ids: some.map(({ id }) => id) } }));
      setTries([...tries, { id: tryId, plan }]);
    }
    const inputs = vehicleIds.map((vehicleId) => ({ ...terms, vehicleId, id: derivedId(tryId, vehicleId) }));
    const answers = await inCalls(inputs, (items) => api.addSchedules({ body: { items } }));

    const count = answers.filter(({ duplicateOf }) => !duplicateOf).length;
    const created = t('portal.schedules.created', { count });
    const leftOut = chosen.length - count;
    void message.success(
      leftOut > 0 ? `${created}. ${t('scheduling.alreadyScheduled', { count: leftOut })}` : created,
    );
  }

  return { others: open.filter((schedule) => !isOwn(schedule)), save };
}
