import { fireEvent } from '@testing-library/react-native';
import { phone } from '../support/phone';
import {
  addDefect,
  addVehicle,
  alerts,
  badge,
  callsTo,
  card,
  control,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  happens,
  headings,
  images,
  launchAs,
  page,
  passTyres,
  report,
  restart,
  startInspection,
  stored,
  tap,
  type,
  words,
} from './support';

const NOT_SAVED = expect.stringMatching(/^Not saved\./);

let vehicle;
beforeEach(async () => {
  vehicle = addVehicle('AB12CDE', { layoutCode: '2-4-4' });
  await launchAs(fleet.inspector);
});

describe('when the app is killed', () => {
  it('returns to a half-filled report with its id, text and photos', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut', 'A2-LI', 'Take photo', 'Take photo');
    await fill(/^Description/, 'Down to the cor');
    const [, draftRecord] = [...phone.storage.values].find(([, value]) => value.includes('Down to the cor'));
    await restart();

    expect(field(/^Description/)).toHaveDisplayValue('Down to the cor');
    expect(control('A2-LI')).toBeChecked();
    expect(images()).toHaveLength(2);
    await tap('Send');
    expect(stored().defects).toMatchObject([{ severity: 'critical', photoIds: stored().photoIds }]);
    expect(draftRecord).toContain(stored().defects[0].id);

    await restart();
    expect(headings()).toContain('Sample Inspector');
    expect(words()).not.toContain('Draft');
  });

  it('opens the interrupted report, and leaves the kept ones on Today', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut', 'Back', 'Keep as draft');
    await tap('Report defect', 'AB12CDE', 'Flat', 'Back', 'Keep as draft');
    await tap('Report defect', 'AB12CDE', 'Bulge');
    await restart();
    expect(control('Bulge')).toBeChecked();

    await tap('Back', 'Keep as draft', 'Flat');
    await restart();
    expect(control('Flat')).toBeChecked();

    await tap('Back', 'Keep as draft');
    jest.setSystemTime(Date.now() + 3 * 3600_000);
    await restart();
    expect(card('Cut')).toEqual([
      'Draft',
      'Defect report · AB12CDE',
      'Critical',
      'Cut',
      'Not sent. Started 3 h ago.',
    ]);
    expect(words().filter((text) => text === 'Draft')).toHaveLength(3);
  });

  it.each([true, 'kill'])('recovers the photo that was being taken for a report (%s)', async (how) => {
    phone.camera.endsApp = how;
    await tap('Report defect', 'AB12CDE', 'Take photo');
    await restart();
    expect(words()).toContain('Photos (1 of 4)');

    await tap('Cut', 'Send');
    expect(stored().photoIds).toHaveLength(1);
  });

  it('lets the photo be taken again if the system did not keep it', async () => {
    phone.camera.endsApp = 'kill';
    await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo');
    phone.files.purgeCache();
    await restart();
    expect(alerts()).toEqual(['The app was closed before it got that photo. Take it again.']);
    expect(words()).toContain('Photos (0 of 4)');

    await tap('Take photo');
    expect(words()).toContain('Photos (1 of 4)');
  });

  it('keeps the photo when only the activity was recreated, and says why the picker will not open', async () => {
    phone.camera.endsApp = 'recreate';
    await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo');
    await restart();
    expect(words()).toContain('Photos (1 of 4)');

    for (const button of ['Take photo', 'Library']) {
      await tap(button);
      expect(alerts()).toEqual([expect.stringContaining('Close the app fully and open it again')]);
    }
  });

  it('gives a recovered photo to the tyre that it was taken of', async () => {
    await startInspection();
    await passTyres(1);
    phone.camera.endsApp = true;
    await tap('Take photo');
    await restart();
    expect(words()).toEqual(expect.arrayContaining(['A2-LO', 'Photos (1 of 2)']));

    await tap('Previous');
    expect(words()).toEqual(expect.arrayContaining(['A1-LO', 'Photos (0 of 2)']));
  });

  it('gives a recovered photo to the repair that it was taken of', async () => {
    await addDefect(vehicle);
    await launchAs(fleet.fitter);
    phone.camera.endsApp = true;
    await tap('AB12CDE', 'Acknowledge and resolve', 'Tyre replaced', 'Take photo');
    await restart();

    expect(control('Tyre replaced')).toBeChecked();
    expect(words()).toContain('Photos (1 of 4)');
  });

  it('resumes an inspection at position 8 of 10', async () => {
    await startInspection();
    await passTyres(7);
    await type('6');
    await restart();
    expect(page()).toContain('· 8 of 10');
    expect(field('Tread (mm)')).toHaveDisplayValue('6');

    await tap('Next');
    await passTyres(2);
    await tap('Submit inspection');
    const [{ readings, lat }] = stored().inspections;
    expect(readings.map(({ treadMm }) => treadMm[0]).sort()).toEqual([6, ...Array(9).fill(8)]);
    expect(lat).toBe(52.4862);
  });
});

it('makes one defect of three quick taps on Send, while the phone reconnects and wakes', async () => {
  await goOffline();
  await tap('Report defect', 'AB12CDE', 'Cut');
  const send = control('Send');
  fleet.link.clearFaults();
  await happens(() => {
    for (let taps = 0; taps < 3; taps += 1) fireEvent.press(send);
    phone.connection.set(true);
    phone.appState.set('active');
  });

  expect(headings()).toContain('Sample Inspector');
  expect(callsTo('addDefect')).toHaveLength(1);
  expect(stored()).toMatchObject({ defects: { length: 1 } });
});

describe('when storage is full', () => {
  it('says "Not saved" at Send, and keeps the form and the older reports', async () => {
    await goOffline();
    await report('Flat');
    await tap('Dismiss', 'Report defect', 'AB12CDE', 'Cut');
    phone.storage.writesLeft = 0;
    await tap('Send');
    expect(alerts()).toContainEqual(NOT_SAVED);
    expect(words()).not.toContain('Saved');
    expect(control('Cut')).toBeChecked();

    phone.storage.writesLeft = Infinity;
    await tap('Send');
    expect(badge()).toBe(2);
    await goOnline();
    expect(stored().defects).toHaveLength(2);
  });

  it('says that a draft is not being kept, and does not leave as if it were', async () => {
    await tap('Report defect', 'AB12CDE');
    phone.storage.writesLeft = 0;
    await tap('Cut');
    expect(alerts()).toEqual([expect.stringContaining('could not store this draft')]);

    await tap('Back', 'Keep as draft');
    expect(alerts()).toEqual([NOT_SAVED]);
    expect(control('Cut')).toBeChecked();
  });

  it('says "Not saved" at the end of an inspection, and submits it once there is room', async () => {
    await startInspection();
    await passTyres(10);
    phone.storage.writesLeft = 0;
    await tap('Submit inspection');
    expect(alerts()).toContainEqual(NOT_SAVED);
    expect(stored().inspections).toEqual([]);

    phone.storage.writesLeft = Infinity;
    await tap('Submit inspection');
    expect(stored().inspections).toHaveLength(1);
  });

  it('says "Not saved" of an action, and does not show it as done', async () => {
    await addDefect(vehicle);
    await launchAs(fleet.fitter);
    await tap('AB12CDE');
    phone.storage.writesLeft = 0;
    await tap('Acknowledge');

    expect(alerts()).toEqual([NOT_SAVED]);
    expect(words()).not.toContain('Acknowledged');
  });
});
