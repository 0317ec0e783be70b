import { phone } from '../support/phone';
import {
  addVehicle,
  alerts,
  asUser,
  callsTo,
  controls,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  headings,
  holdCalls,
  kill,
  launch,
  launchAs,
  listed,
  restart,
  signIn,
  tap,
  type,
  words,
} from './support';

const TABS = ['Today', 'Vehicles', 'Defects', 'Reports', 'Account'];

describe('signing in', () => {
  it('takes an e-mail as people type it, then a code, and opens Today', async () => {
    await launch();
    await fill('E-mail', ' Inspector@Example.com ');
    await tap('Send code');
    await type(fleet.backend.codeFor('inspector@example.com'));
    await tap('Sign in');

    expect(headings()).toContain('Sample Inspector');
    expect(words()).toContain('Nothing scheduled');
  });

  it('refuses what is not an e-mail address without asking the server', async () => {
    await launch();
    await fill('E-mail', 'inspector');
    await tap('Send code');

    expect(alerts()).toEqual(['Enter an e-mail address, such as name@example.com']);
    expect(callsTo('requestCode')).toEqual([]);
  });

  it('shows a wrong code beside the field, and then takes the right one', async () => {
    await launch();
    await fill('E-mail', fleet.inspector.email);
    await tap('Send code');
    const code = fleet.backend.codeFor(fleet.inspector.email);
    await type(code === '000000' ? '111111' : '000000');
    await tap('Sign in');
    expect(alerts()).toEqual([expect.stringMatching(/code is wrong/)]);

    await fill('Code', code);
    await tap('Sign in');
    expect(headings()).toContain('Sample Inspector');
  });

  it('says "Can\'t reach the server" and offers a retry', async () => {
    await launch();
    await goOffline();
    await fill('E-mail', fleet.inspector.email);
    await tap('Send code');
    expect(alerts()).toEqual(["Can't reach the server"]);

    await goOnline();
    await tap('Retry');
    expect(field('Code')).toHaveDisplayValue('');
    expect(alerts()).toEqual([]);
  });

  it('says "Ask your administrator for access" to someone with no organisation', async () => {
    await asUser(fleet.manager).removeUser({ params: { id: fleet.inspector.id } });
    await launch();
    await signIn(fleet.inspector);

    expect(alerts()).toEqual(['Ask your administrator for access']);
    expect(words()).toContain('If you have left, a manager can still erase your personal data. Ask them.');
    expect(controls()).toEqual(['Send code', 'I have a code']);
  });
});

describe('a code can be typed', () => {
  beforeEach(async () => {
    await launch();
    await fill('E-mail', fleet.inspector.email);
  });

  async function expectCodeToWork(code = fleet.backend.codeFor(fleet.inspector.email)) {
    await fill('Code', code);
    await tap('Sign in');
    expect(headings()).toContain('Sample Inspector');
  }

  it('without asking for one', async () => {
    await tap('I have a code');
    await expectCodeToWork();
    expect(callsTo('requestCode')).toEqual([]);
  });

  it('after a restart', async () => {
    await tap('Send code');
    await restart();
    await expectCodeToWork();
    expect(callsTo('requestCode')).toHaveLength(1);
  });

  it('while the request is still unanswered', async () => {
    holdCalls('requestCode');
    await tap('Send code');
    await expectCodeToWork();
  });

  it('after the reply to the request was lost', async () => {
    fleet.link.inject({ kind: 'lostReply' }, { calls: ['requestCode'] });
    await tap('Send code');
    expect(alerts()).toEqual(["Can't reach the server"]);
    await expectCodeToWork();
  });

  it('after "Too many tries"', async () => {
    await tap('Send code', ...Array(5).fill('Send a new code'));
    expect(alerts()).toEqual([expect.stringMatching(/^Too many tries/)]);
    await expectCodeToWork();
  });

  it('again when the reply to it was lost, even after a restart', async () => {
    const code = fleet.backend.codeFor(fleet.inspector.email);
    const end = fleet.link.inject({ kind: 'lostReply' }, { calls: ['verifyCode'] });
    await tap('Send code');
    await type(code);
    await tap('Sign in', 'Retry');
    expect(alerts()).toEqual(["Can't reach the server"]);
    expect(callsTo('verifyCode')).toHaveLength(2);

    end();
    await restart();
    await expectCodeToWork(code);
  });

  it('for another address, which a late reply does not disturb', async () => {
    const answer = holdCalls('requestCode');
    await tap('Send code', 'Use another e-mail');
    await fill('E-mail', 'fit');
    await answer();
    expect(field('E-mail')).toHaveDisplayValue('fit');
  });
});

describe('starting again', () => {
  it('opens with the user and their vehicles when there is no network', async () => {
    addVehicle();
    await launchAs(fleet.inspector);
    await goOffline();
    await restart();

    expect(headings()).toContain('Sample Inspector');
    expect(words()).toContain('Offline. Last sync just now.');
    await tap('Vehicles');
    expect(listed()).toEqual(['AB12CDE']);
  });

  it('does not take unreadable storage for being signed out', async () => {
    await launchAs(fleet.inspector);
    await kill();
    phone.storage.isUnreadable = true;
    await launch();
    expect(words()).toContain('The phone’s records could not be read');

    phone.storage.isUnreadable = false;
    await tap('Retry');
    expect(headings()).toContain('Sample Inspector');
  });
});

describe.each([
  ['inspector', ['Today', 'Vehicles', 'Defects', 'Account'], ['Start inspection', 'Raise defect']],
  ['fitter', ['Today', 'Vehicles', 'Defects', 'Account'], ['Raise defect']],
  ['manager', TABS, ['Edit', 'Start inspection', 'Raise defect', 'Schedule']],
])('the %s', (who, tabs, vehicleActions) => {
  it('has their own tabs and vehicle actions, the badge, and "Report defect" on three tabs', async () => {
    addVehicle();
    await launchAs(fleet[who]);
    expect(controls().filter((name) => TABS.includes(name))).toEqual(tabs);
    expect(controls()).toContain('Outbox, 0 items to send');

    for (const tab of ['Today', 'Defects', 'Vehicles']) {
      await tap(tab);
      expect(controls()).toContain('Report defect');
    }
    expect(controls().includes('Add vehicle')).toBe(who === 'manager');

    await tap('AB12CDE');
    expect(controls().filter((name) => !/^A\d-/.test(name))).toEqual(['Back', ...vehicleActions]);
  });
});
