import { defectInput, eventInput, inspectionInput, newId, tread } from '@fleet-tyres/shared/test-samples';
import { describe, expect, it } from 'vitest';
import { addFleet, startFleet } from './support/fleet';

describe('a write that asks for its changes', () => {
  it('gets an inspection’s defect, vehicle and schedules, again on a repeat, and no other vehicle’s', async () => {
    const { manager, inspector, vehicle } = await startFleet();
    const { serverTime: now } = await manager.api.me();
    const other = await inspector.api.addDefect({ body: defectInput(null, { registration: 'OTHER1' }) });
    const terms = { dueDate: now.slice(0, 10), assigneeId: inspector.id, repeatDays: 7 };
    const items = [vehicle.id, other.vehicleId].map((vehicleId) => ({ id: newId(), vehicleId, ...terms }));
    await manager.api.addSchedules({ body: { items } });

    const body = inspectionInput(vehicle.id, [tread(1.2)], { startedAt: now, finishedAt: now });
    const first = await inspector.api.addInspection({ body, withChanges: true });
    const { asOf, defects, vehicles, schedules } = first.changedRecords;
    expect(defects.items).toMatchObject([{ id: first.readings[0].defectId, severity: 'high' }]);
    expect(vehicles.items).toMatchObject([{ id: vehicle.id, lastInspection: { id: body.id } }]);
    expect(schedules.items.map(({ status }) => status).sort()).toEqual(['done', 'open']);
    expect((await manager.api.defectFeed({ query: {} })).asOf).toBe(asOf);

    const repeat = await inspector.api.addInspection({ body, withChanges: true });
    expect(repeat).toEqual({
      ...first,
      changedRecords: { ...first.changedRecords, asOf: expect.any(Number) },
    });
  });

  it('is told of a vehicle that its correction removed', async () => {
    const { manager, vehicle } = await startFleet();
    const { id, vehicleId } = await manager.api.addDefect({
      body: defectInput(null, { registration: 'TYPO1' }),
    });
    const body = eventInput('amend', { note: 'Mistyped', changes: { vehicleId: vehicle.id } });
    const { changedRecords } = await manager.api.addDefectEvent({ params: { id }, body, withChanges: true });
    expect(changedRecords.vehicles).toEqual({ items: [], removed: [vehicleId] });
  });

  it('gets nothing that its feeds would hide', async () => {
    const { server, manager, fitter, inspector, vehicle } = await startFleet();
    const { id } = await fitter.api.addDefect({ body: defectInput(vehicle.id) });
    await manager.api.addDefectEvent({ params: { id }, body: eventInput('reject') });
    const noted = await inspector.api.addDefectEvent({
      params: { id },
      body: eventInput('note'),
      withChanges: true,
    });
    const own = { body: defectInput(vehicle.id), withChanges: true };
    await inspector.api.addDefect(own);
    const repeat = await inspector.api.addDefect(own);
    expect(JSON.stringify([noted.changedRecords, repeat.changedRecords])).not.toContain(id);

    const { manager: stranger } = await addFleet(server);
    const reply = await stranger.api.withdrawPhoto({ params: { id: vehicle.id }, withChanges: true });
    expect(reply.changedRecords).toEqual({ asOf: expect.any(Number) });
  });
});

it('a write that does not ask is answered with its record alone, as released clients expect', async () => {
  const { inspector, vehicle } = await startFleet();
  const response = await inspector.post('/defects', defectInput(vehicle.id));
  const reply = await response.json();
  expect(reply).toEqual(await inspector.api.getDefect({ params: reply }));
});
