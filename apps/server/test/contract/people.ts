import { expect, it } from 'vitest';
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
    expect(user).toEqual({ ...body, id: user.id, orgId: depot.orgId, name: 'Sample Starter', email });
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
    await manager.addUser({
      body: { name: 'Sample Returner', email: inspector.user.email, role: 'inspector' },
    });
    const returned = await signIn(target(), inspector.user.email);
    expect((await returned.getDefect(at(defect))).raisedBy).toBe(returned.user.id);
    expect(await statusOf(inspector.me())).toBe(401);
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
