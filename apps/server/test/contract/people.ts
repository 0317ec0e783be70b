import { expect, it } from 'vitest';
import { newId } from '@fleet-tyres/shared/test-samples';
import { SETTINGS, emailScheduleInput } from './every-call';
import { at, ids, newEmail, newFleet, refusalOf, signIn, statusOf, type Target } from './fleet';

export function people(target: () => Target): void {
  it('adds a person with a tidied name and address', async () => {
    const { manager, depot } = await newFleet(target());
    const email = newEmail();
    const body = {
      name: ' Sample   Starter ',
      email: email.toUpperCase(),
      role: 'maintenance',
      depotIds: [depot.id],
    };
    const user = await manager.addUser({ body });
    expect(user).toEqual({
      ...body,
      id: user.id,
      orgId: depot.orgId,
      name: 'Sample Starter',
      email,
      phone: null,
    });
    expect((await signIn(target(), email)).user).toEqual(user);
  });

  it('shows other people’s addresses only to managers', async () => {
    const { manager, inspector, fitter } = await newFleet(target());
    const addressSeenBy = async (api) =>
      (await api.listUsers({ query: {} })).items.find(({ id }) => id === fitter.user.id).email ?? null;
    expect(await addressSeenBy(manager)).toBe(fitter.user.email);
    expect(await addressSeenBy(inspector)).toBeNull();
  });

  it('refuses an address that is taken without saying where, and frees it when its holder is removed', async () => {
    const [ours, other] = await Promise.all([newFleet(target()), newFleet(target())]);
    const add = ({ email }) =>
      ours.manager.addUser({ body: { name: 'Sample Starter', email, role: 'inspector' } });
    const elsewhere = await refusalOf(add(other.inspector.user));
    expect(elsewhere.status).toBe(422);
    expect(await refusalOf(add(ours.fitter.user))).toEqual(elsewhere);

    await other.manager.removeUser(at(other.inspector.user));
    expect(ids((await other.manager.listUsers({ query: {} })).items)).not.toContain(other.inspector.user.id);
    await add(other.inspector.user);
    expect((await signIn(target(), other.inspector.user.email)).user.orgId).toBe(ours.depot.orgId);
    expect(await statusOf(other.inspector.me())).toBe(401);
  });

  it('gives a person who is added again their old reports back', async () => {
    const { manager, inspector, raise, repair } = await newFleet(target());
    const defect = await repair(await raise());
    await manager.removeUser(at(inspector.user));
    const body = { id: newId(), name: 'Sample Returner', email: inspector.user.email, role: 'inspector' };
    expect(await manager.addUser({ body })).toEqual(await manager.addUser({ body }));
    const returned = await signIn(target(), inspector.user.email);
    expect((await returned.getDefect(at(defect))).raisedBy).toBe(returned.user.id);
    expect(await statusOf(inspector.me())).toBe(401);
  });

  it('shows everyone a colleague’s phone number', async () => {
    const { manager, inspector, fitter } = await newFleet(target());
    await manager.updateUser({ ...at(fitter.user), body: { phone: '07700 900123' } });
    expect((await inspector.listUsers({ query: {} })).items).toContainEqual({
      ...fitter.user,
      email: null,
      phone: '07700 900123',
    });
  });

  it('keeps every field that an edit leaves out', async () => {
    const { manager, depot } = await newFleet(target());
    const person = await manager.addUser({
      body: {
        name: 'Sample Starter',
        email: newEmail(),
        phone: '07700 900123',
        role: 'maintenance',
        depotIds: [depot.id],
      },
    });
    const closed = await manager.addDepot({ body: { name: 'North', active: false } });
    const report = await manager.addEmailSchedule({ body: emailScheduleInput({ frequency: 'weekly' }) });
    const settings = await manager.updateOrganisation({ body: { minTreadMm: 2.5 } });
    for (const body of [{}, { name: 'Renamed' }]) {
      expect(await manager.updateUser({ ...at(person), body })).toEqual({ ...person, ...body });
      expect(await manager.updateDepot({ ...at(closed), body })).toEqual({ ...closed, ...body });
      expect(await manager.updateOrganisation({ body })).toEqual({ ...settings, ...body });
      expect(await manager.updateEmailSchedule({ ...at(report), body })).toMatchObject({
        frequency: 'weekly',
        recipients: report.recipients,
        ...body,
      });
    }
    expect(await statusOf(manager.updateOrganisation({ body: { advisoryTreadMm: 2 } }))).toBe(422);
  });

  it('corrects an address, on e-mail schedules too, and ends the sessions of the old one', async () => {
    const { manager, inspector, fitter } = await newFleet(target());
    await manager.addEmailSchedule({ body: emailScheduleInput({ recipients: [inspector.user.email] }) });
    const correct = (person, email) => manager.updateUser({ ...at(person.user), body: { email } });
    expect(await statusOf(correct(inspector, fitter.user.email))).toBe(422);
    const email = newEmail();
    await correct(inspector, `Sample Inspector <${email}>`);
    await correct(manager, newEmail());
    expect(await statusOf(inspector.me())).toBe(401);
    expect((await signIn(target(), email)).user.id).toBe(inspector.user.id);
    expect((await manager.listEmailSchedules({ query: {} })).items[0].recipients).toEqual([email]);
  });

  it('gives a leaver’s schedules and jobs to whoever is named, and stops their reports', async () => {
    const { manager, inspector, fitter, today, hire, schedule, schedules, raise, act, inspect } =
      await newFleet(target());
    const [nextInspector, nextFitter] = [await hire('inspector'), await hire('maintenance')];
    await schedule(today, { repeatDays: 7 });
    const job = await act(fitter, await raise(), 'acknowledge');
    await manager.addEmailSchedule({ body: emailScheduleInput({ recipients: [inspector.user.email] }) });
    const remove = (person, query) => manager.removeUser({ ...at(person.user), query });

    for (const { user } of [inspector, fitter])
      expect(await statusOf(remove(inspector, { schedulesTo: user.id }))).toBe(422);
    expect(await statusOf(remove(fitter, { jobsTo: inspector.user.id }))).toBe(422);
    await remove(inspector, { schedulesTo: nextInspector.user.id });
    await remove(fitter, { jobsTo: nextFitter.user.id });
    await expect(schedule(today)).rejects.toThrow(`${inspector.user.name} has been removed`);

    await inspect([{}], {}, manager);
    expect(await schedules()).toMatchObject(Array(2).fill({ assigneeId: nextInspector.user.id }));
    expect((await manager.getDefect(at(job))).assigneeId).toBe(nextFitter.user.id);
    expect((await manager.listEmailSchedules({ query: {} })).items).toMatchObject([
      { recipients: [], nextOn: null },
    ]);
    expect(await statusOf(inspector.me())).toBe(401);
  });

  it.each([
    ['removed with nobody named', (manager, { user }) => manager.removeUser(at(user))],
    [
      'given another role',
      (manager, { user }) =>
        manager.updateUser({
          ...at(user),
          body: { role: user.role === 'inspector' ? 'maintenance' : 'inspector' },
        }),
    ],
  ])('gives the manager the schedules, and nobody the jobs, of someone %s', async (_, change) => {
    const { manager, inspector, fitter, today, schedule, schedules, raise, act } = await newFleet(target());
    await schedule(today);
    const job = await act(fitter, await raise(), 'acknowledge');
    for (const person of [inspector, fitter]) await change(manager, person);
    expect(await schedules()).toMatchObject([{ assigneeId: manager.user.id }]);
    expect((await manager.getDefect(at(job))).assigneeId).toBeNull();
  });

  it('refuses a second depot of the same name, in any case', async () => {
    const { manager, depot } = await newFleet(target());
    const north = await manager.addDepot({ body: { name: 'Łódź' } });
    const taken = { status: 422, fields: { name: 'Another depot has this name' } };
    expect(await refusalOf(manager.addDepot({ body: { name: ' łÓdź ' } }))).toMatchObject(taken);
    expect(await refusalOf(manager.updateDepot({ ...at(north), body: { name: depot.name } }))).toMatchObject(
      taken,
    );
    expect((await manager.updateDepot({ ...at(north), body: { name: 'ŁÓDŹ' } })).name).toBe('ŁÓDŹ');
  });

  it('never leaves an organisation without a manager', async () => {
    const { manager, hire } = await newFleet(target());
    const stepDown = () =>
      manager.updateUser({ ...at(manager.user), body: { ...manager.user, role: 'inspector' } });
    expect(await statusOf(manager.removeUser(at(manager.user)))).toBe(422);
    expect(await statusOf(stepDown())).toBe(422);
    await hire('manager');
    expect((await stepDown()).role).toBe('inspector');
  });

  it('starts with a main depot, and adds, renames and closes others', async () => {
    const { manager, inspector, depot } = await newFleet(target());
    expect(depot).toMatchObject({ name: 'Main depot', active: true });
    const added = await manager.addDepot({ body: { name: 'North' } });
    await manager.updateDepot({ ...at(added), body: { name: 'North yard', active: false } });
    const { items } = await inspector.listDepots({ query: {} });
    expect(items).toEqual([depot, { ...added, name: 'North yard', active: false }]);
  });

  it('changes the settings, and refuses limits that cross or an unknown zone', async () => {
    const { manager, inspector } = await newFleet(target());
    const body = { ...SETTINGS, pressureUnit: 'psi', minTreadMm: 2, timeZone: 'Asia/Kolkata' };
    await manager.updateOrganisation({ body });
    expect((await inspector.me()).organisation).toMatchObject({ ...body, utcOffsetMinutes: 330 });
    for (const wrong of [{ advisoryTreadMm: 1.9 }, { timeZone: 'Europe/Nowhere' }]) {
      const { fields } = await refusalOf(manager.updateOrganisation({ body: { ...body, ...wrong } }));
      expect(Object.keys(fields)).toEqual(Object.keys(wrong));
    }
  });

  it('adds, edits and removes an e-mail schedule', async () => {
    const { manager } = await newFleet(target());
    const listed = async () => (await manager.listEmailSchedules({ query: {} })).items;
    const recipients = ['Board@example.com', 'board@example.com', 'audit@example.com'];
    const added = await manager.addEmailSchedule({ body: emailScheduleInput({ recipients }) });
    expect(added).toMatchObject({
      name: 'Month end',
      frequency: 'monthly',
      recipientsCount: 2,
      lastResult: null,
    });
    await manager.updateEmailSchedule({ ...at(added), body: emailScheduleInput({ frequency: 'weekly' }) });
    expect(await listed()).toMatchObject([{ id: added.id, frequency: 'weekly', recipientsCount: 1 }]);
    await manager.removeEmailSchedule(at(added));
    expect(await listed()).toEqual([]);
  });
}
