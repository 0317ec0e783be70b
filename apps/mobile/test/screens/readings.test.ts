import { focusedLabel } from './support/keyboard';
import {
  addInspection,
  addVehicle,
  alerts,
  changeSettings,
  control,
  controls,
  enterTreads,
  fact,
  field,
  fill,
  fleet,
  headings,
  launchAs,
  openVehicle,
  page,
  passTyres,
  pause,
  pressReturn,
  startInspection,
  stored,
  tap,
  type,
  words,
} from './support';

/** Passes the other tyres, submits, and gives what the server holds for the first. */
async function firstReadingSent() {
  await tap('Next');
  await passTyres(3);
  await tap('Submit inspection');
  return stored().inspections[0].readings.find(({ positionCode }) => positionCode === 'A1-LO');
}

describe('a tyre', () => {
  beforeEach(async () => {
    addVehicle('AB12CDE', { layoutCode: '2-2' });
    await launchAs(fleet.inspector);
    await startInspection();
  });

  it('shows its status and the reason as they are typed', async () => {
    await type('1.5');
    expect(page()).toMatch(/A1-LO \| Fail .* Tread 1\.5 mm, below the 1\.6 mm limit/);
    await enterTreads('1.6', '4', '4');
    expect(page()).toMatch(/A1-LO \| Advisory .* below the 3\.0 mm advisory level/);
    await fill('Inner (mm)', '3');
    expect(page()).toContain('A1-LO | OK');
    await tap('Bulge');
    expect(page()).toContain('A1-LO | Fail');
  });

  it('takes a decimal comma, and moves the focus on by itself', async () => {
    for (const [label, keys] of [
      ['Inner (mm)', '1,9'],
      ['Centre (mm)', '4,5'],
      ['Outer (mm)', '10,0'],
    ]) {
      expect(focusedLabel()).toBe(label);
      await type(keys);
      await pause();
    }
    expect(focusedLabel()).toBe('Pressure (kPa)');

    expect(await firstReadingSent()).toMatchObject({
      treadMm: [1.9, 4.5, 10],
      pressureKpa: null,
      status: 'advisory',
    });
  });

  it('refuses a tread that is not one, with the reason', async () => {
    for (const [text, reason] of [
      ['1.55', 'Tread takes one decimal place'],
      ['1,2,3', 'Enter a number, such as 4.5'],
      ['30.1', 'Tread must be 0 to 30 mm'],
    ]) {
      await fill('Inner (mm)', text);
      await pause();
      expect(focusedLabel()).toBe('Inner (mm)');
      expect(alerts()).toEqual([reason]);
    }

    await tap('Next');
    expect(page()).toContain('· 1 of 4');
  });

  it('takes the lowest tread for all three, and gives the three back', async () => {
    await enterTreads('6', '4', '١٫٢');
    await tap('Same for all three');
    expect(field('Tread (mm)')).toHaveDisplayValue('١٫٢');
    await tap('Same for all three');

    expect(await firstReadingSent()).toMatchObject({ treadMm: [6, 4, 1.2], status: 'fail' });
  });

  it('needs a tread unless it is not accessible', async () => {
    await tap('Next');
    expect(alerts()).toEqual(['Enter the tread, or mark the tyre as not accessible']);

    await tap('Not accessible');
    expect(await firstReadingSent()).toMatchObject({ treadMm: null, tags: ['not accessible'], status: null });
    expect(words()).toContain('3 of 4 measured');
    expect(stored()).toMatchObject({ inspections: [{ worstStatus: 'ok' }], defects: [] });
  });

  it('takes 801 typed under psi as kPa once that is tapped, and keeps it through any more switching', async () => {
    await enterTreads('8');
    await tap('psi');
    await fill('Pressure (psi)', '801');
    await tap('kPa', 'psi');
    expect(field('Pressure (psi)')).toHaveDisplayValue('116.2');
    await tap('kPa');
    expect(field('Pressure (kPa)')).toHaveDisplayValue('801');
    await tap('psi');

    expect(await firstReadingSent()).toMatchObject({ pressureKpa: 801 });
  });

  it('asks about a pressure that looks like another unit, and takes either answer', async () => {
    for (const [figure, question, answer] of [
      ['8,5', 'Is that in bar?', 'Use 8,5 bar'],
      ['110', 'Is that in psi?', 'Keep 110 kPa'],
      ['110', 'Is that in psi?', 'Use 110 psi'],
    ]) {
      await enterTreads('8');
      await fill('Pressure (kPa)', figure);
      await pressReturn();
      expect(headings()).toEqual([question]);
      await tap(answer, 'Next');
    }
    await passTyres(1);
    await tap('Submit inspection');

    expect(stored().inspections[0].readings.slice(0, 3)).toMatchObject([
      { pressureKpa: 850, status: 'ok' },
      { pressureKpa: 110, status: 'fail' },
      { pressureKpa: 758.423, status: 'ok' },
    ]);
  });

  it('is recorded as removed with its lowest tread, or the one that is typed', async () => {
    for (const typed of ['', '3,2']) {
      await enterTreads('4', '3.5', '5');
      await tap('Tyre removed');
      await fill('Tread when removed (mm)', typed);
      await tap('Next');
    }
    await passTyres(2);
    await tap('Submit inspection');

    const { readings } = stored().inspections[0];
    expect(readings.map(({ removedTreadMm }) => removedTreadMm)).toEqual([3.5, 3.2, null, null]);
    expect(fact('Tyre removed')).toBe('3.5 mm');
  });

  it('takes two photos at most', async () => {
    await tap('Take photo', 'Take photo');

    expect(words()).toContain('Photos (2 of 2)');
    expect(controls()).not.toContain('Take photo');
  });
});

it('follows the organisation’s own unit and limits', async () => {
  await changeSettings({ pressureUnit: 'psi', minTreadMm: 3, advisoryTreadMm: 5 });
  addVehicle();
  await launchAs(fleet.inspector);
  await startInspection();
  await enterTreads('2.9');

  expect(control('psi')).toBeChecked();
  expect(words()).toContain('Target 116 psi');
  expect(page()).toMatch(/A1-LO \| Fail .* below the 3\.0 mm limit/);
});

it('asks about an odometer far above the last one or below it, and takes it once confirmed', async () => {
  await addInspection(addVehicle('AB12CDE', { layoutCode: '2-2' }), { odometerKm: 120_000 });
  await launchAs(fleet.inspector);
  await openVehicle();
  await tap('Start inspection');
  await type('1200000');
  await pressReturn();
  expect(headings()).toEqual(['Far higher than last time']);
  await tap('Correct it');
  await fill('Odometer (km)', '12,500');
  await pressReturn();
  expect(words()).toContain('You entered 12,500 km, and the previous reading was 120,000 km.');

  await tap('Correct it');
  expect(field('Odometer (km)')).toHaveDisplayValue('12,500');
  await tap('Next', 'It is right');
  await passTyres(4);
  await tap('Submit inspection');
  expect(fact('Odometer')).toBe('12,500 km');
  expect(stored().vehicles).toMatchObject([{ odometerKm: 12_500 }]);
});
