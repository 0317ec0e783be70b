import { fireEvent } from '@testing-library/react-native';
import { phone } from '../support/phone';
import {
  addVehicle,
  alerts,
  card,
  control,
  controls,
  enterTreads,
  fact,
  fill,
  fleet,
  happens,
  headings,
  holdPreparation,
  launchAs,
  page,
  passTyres,
  pressReturn,
  restart,
  startInspection,
  stored,
  tap,
  words,
} from './support';

beforeEach(async () => {
  addVehicle();
  await launchAs(fleet.inspector);
});

it('walks down the left side and back up the right', async () => {
  await startInspection();
  const walked = [];
  for (let tyre = 0; tyre < 6; tyre += 1) {
    walked.push(words().find((text) => /^A\d-[LR][IO]$/.test(text)));
    await passTyres(1);
  }

  expect(walked).toEqual(['A1-LO', 'A2-LO', 'A2-LI', 'A2-RO', 'A2-RI', 'A1-RO']);
  expect(alerts()).toEqual(['No defect will be raised']);
});

it('jumps between tyres on the diagram, and cannot be submitted with any left out', async () => {
  await startInspection();
  await passTyres(4);
  await tap('Go to a tyre');
  expect(controls()).toEqual(
    expect.arrayContaining(['A1-LO, Axle 1, left, OK', 'A1-RO, Axle 1, right, Not measured']),
  );
  await tap('A1-RO');
  await passTyres(1);
  expect(control('Submit inspection')).toBeDisabled();
  expect(page()).toContain('Finish these first | A2-RI | Enter the tread');

  await tap('A2-RI');
  await passTyres(1);
  await tap('Finish', 'Submit inspection');
  expect(stored().inspections).toHaveLength(1);
});

it('reads the location once, and is submitted once however fast the button is tapped', async () => {
  await startInspection();
  await passTyres(6);
  const submit = control('Submit inspection');
  await happens(() => [1, 2, 3].forEach(() => fireEvent.press(submit)));

  expect(fact('Location')).toBe('52.48620, -1.89040 (±8 m)');
  expect(phone.location.requests).toHaveLength(1);
  expect(stored().inspections).toHaveLength(1);
  await tap('Done');
  expect(controls()).toContain('Start inspection');
});

it('never waits for a location', async () => {
  phone.location.signal = 'hangs';
  await startInspection();
  await passTyres(6);
  await tap('Submit inspection');

  expect(fact('Location')).toBe('no location');
  expect(stored().inspections).toHaveLength(1);
});

it('stays on a tyre until its photo is ready', async () => {
  await startInspection();
  await enterTreads('8');
  await fill('Pressure (kPa)', '800');
  const finishPreparing = holdPreparation();
  await tap('Take photo');
  await pressReturn();
  expect(control('Next')).toBeDisabled();

  await finishPreparing();
  expect(words()).toEqual(expect.arrayContaining(['A1-LO', 'Photos (1 of 2)']));
});

describe('leaving early', () => {
  it('asks nothing, and leaves no draft, if nothing was entered', async () => {
    await startInspection();
    await tap('Back');
    expect(controls()).toContain('Start inspection');

    await restart();
    expect(words()).not.toContain('Draft');
  });

  it('keeps a draft that resumes from the vehicle, and shows its progress on Today', async () => {
    await startInspection();
    await passTyres(2);
    await tap('Back');
    expect(headings()).toEqual(['Leave this inspection?']);

    await tap('Keep as draft', 'Resume inspection');
    expect(page()).toContain('· 3 of 6');
    await tap('Back', 'Keep as draft', 'Back', 'Today');
    expect(card('Inspection · AB12CDE')).toEqual([
      'Draft',
      'Inspection · AB12CDE',
      '2 of 6 tyres done',
      'Not sent. Started just now.',
    ]);
  });

  it('says on Today, and again before discarding, that a failed reading is not reported', async () => {
    await startInspection();
    await enterTreads('1.2');
    await tap('Back', 'Keep as draft', 'Back', 'Today');
    expect(card('Inspection · AB12CDE')).toContain('1 failed reading is not reported yet');

    await tap('Inspection · AB12CDE', 'Back', 'Discard');
    expect(headings()).toEqual(['Discard it with failed tyres?']);
    expect(alerts()).toEqual(['1 failed reading is not reported yet']);

    await tap('Discard anyway');
    expect(headings()).toContain('Sample Inspector');
    await restart();
    expect(words()).not.toContain('Draft');
    expect(stored()).toMatchObject({ inspections: [], defects: [] });
  });
});
