import { phone } from '../support/phone';
import {
  addVehicle,
  alerts,
  badge,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  headings,
  history,
  launchAs,
  listed,
  nextPull,
  page,
  report,
  signIn,
  stored,
  tap,
  words,
} from './support';

const PAUSED = 'Your session has ended. Sign in to send your work.';

beforeEach(async () => {
  addVehicle();
  await launchAs(fleet.inspector);
});

describe('when the session ends', () => {
  it('goes on taking reports, and sends them after sign-in', async () => {
    fleet.backend.revokeSessions();
    await report('Cut');
    await report('Flat');
    expect(words()).toContain(PAUSED);
    expect(badge()).toBe(2);

    await tap('Sign in');
    expect(field('E-mail')).toHaveDisplayValue(fleet.inspector.email);
    await signIn(fleet.inspector);
    expect(words()).not.toContain(PAUSED);
    expect(badge()).toBe(0);
    expect(stored().defects).toHaveLength(2);
  });

  it('leaves an open form as it was', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut');
    await fill(/^Description/, 'Down to the cords');
    fleet.backend.revokeSessions();
    await nextPull();
    await tap('Sign in');
    await signIn(fleet.inspector);

    expect(field(/^Description/)).toHaveDisplayValue('Down to the cords');
  });

  it('lets another person take over the phone, with none of the first one’s work or photos', async () => {
    fleet.backend.revokeSessions();
    await report();
    await tap('Sign in');
    await signIn(fleet.fitter);

    expect(headings()).toContain('Sample Fitter');
    expect(alerts()).toEqual(['1 unsent item belongs to another user']);
    expect(page()).not.toContain('AB12CDE');
    expect(phone.imageCache.cleared).toEqual(expect.arrayContaining(['memory', 'disk']));
  });

  it('asks nothing of the user if only the access token ran out', async () => {
    fleet.backend.expireAccessTokens();
    await report();

    expect(page()).toContain('Saved | Sent');
    expect(words()).not.toContain(PAUSED);
  });
});

it('signs out at once with nothing unsent, and clears the cached photos', async () => {
  await tap('Account', 'Sign out');

  expect(field('E-mail')).toHaveDisplayValue(fleet.inspector.email);
  expect(phone.imageCache.cleared).toEqual(expect.arrayContaining(['memory', 'disk']));
});

describe('a shared phone with an unsent report', () => {
  beforeEach(async () => {
    await goOffline();
    await report();
    await tap('Account', 'Sign out');
  });

  async function handTo(user) {
    await tap('Sign out anyway');
    await goOnline();
    await signIn(user);
  }

  it('warns before signing out, and says at the door that the report is kept', async () => {
    expect(headings()).toEqual(['1 item is not sent yet']);
    await tap('Sign out anyway');

    expect(alerts()).toEqual(['1 unsent item is kept on this phone. It goes when its author signs in.']);
  });

  it('shows another organisation only that it exists, and sends it when its author returns', async () => {
    const other = fleet.backend.addOrganisation({ name: 'Other Haulage', managerEmail: 'other@example.com' });
    await handTo(other.manager);
    expect(alerts()).toEqual(['1 unsent item belongs to another user']);
    expect(words()).not.toContain('Send their defect as mine');
    expect(badge()).toBe(0);
    for (const tab of ['Vehicles', 'Defects']) {
      await tap(tab);
      expect(listed()).toEqual([]);
    }
    expect(stored().defects).toEqual([]);

    await tap('Account', 'Sign out');
    await signIn(fleet.inspector);
    expect(stored().defects).toMatchObject([{ raisedBy: fleet.inspector.id }]);
  });

  it('lets their manager send it, with a note that names the author', async () => {
    await handTo(fleet.manager);
    await tap('Send their defect as mine');
    expect(alerts()).toEqual([]);
    expect(stored().defects).toMatchObject([{ raisedBy: fleet.manager.id }]);

    await tap('Defects', 'AB12CDE');
    expect(history()).toContain('Reported by Sample Inspector, and left unsent on a shared phone.');
  });
});
