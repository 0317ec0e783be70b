import {
  addDefect,
  addVehicle,
  control,
  field,
  fill,
  fleet,
  headings,
  launchAs,
  listed,
  openSheet,
  resolveDefect,
  startInspection,
  stored,
  summary,
  tap,
  tapAgain,
  type,
  words,
} from './support';

let vehicle;
beforeEach(() => {
  vehicle = addVehicle('AB12CDE', { layoutCode: '2-2' });
});

describe('on the defect form', () => {
  beforeEach(async () => {
    addVehicle('NN11NNN');
    await launchAs(fleet.inspector);
    await tap('Report defect', 'AB12CDE');
  });

  it('does nothing to whatever has moved under the finger', async () => {
    await tapAgain('Change');
    await tap('Change');
    await tapAgain('NN11NNN');
    expect(listed()).toEqual(['AB12CDE', 'NN11NNN']);

    await tap('Cut', 'AB12CDE');
    await tapAgain('Worn tread');
    await tap('A1-LO');
    await tapAgain('A1-LO');
    expect(summary()).toEqual(expect.arrayContaining(['AB12CDE · Axle 1, left', 'Critical']));

    await tap('Take photo', 'Take photo', 'Remove photo 1');
    await tapAgain('Remove photo 1');
    expect(words()).toContain('Photos (1 of 4)');

    await tap('Back', 'Keep editing');
    await tapAgain('Send');
    expect(stored().defects).toEqual([]);

    await tap('Send');
    await tapAgain('Vehicles');
    expect(headings()).toContain('Sample Inspector');
  });

  it('counts only if it is later or elsewhere', async () => {
    for (const [second, chosen] of [
      [{ afterMs: 80 }, 'Cut'],
      [{ afterMs: 350, pageY: 320 }, 'Cut'],
      [{ afterMs: 80, pageY: 340 }, 'Flat'],
      [{ afterMs: 500 }, 'Flat'],
    ]) {
      await tap('Cut');
      await tapAgain('Flat', second);
      expect(control(chosen)).toBeChecked();
    }
  });

  it('never shuts out a finger that keeps tapping', async () => {
    await tap('Cut');
    await tapAgain('Flat', { afterMs: 300 });
    await tapAgain('Flat', { afterMs: 300 });

    expect(control('Flat')).toBeChecked();
  });
});

it('counts on Next after typing, but on Finish shows the summary and submits nothing', async () => {
  await launchAs(fleet.inspector);
  await startInspection();
  await tap('Same for all three');
  for (const button of ['Next', 'Next', 'Next', 'Finish']) {
    await type('8');
    await tapAgain(button);
  }
  await tapAgain('Submit inspection');

  expect(stored().inspections).toEqual([]);
});

it('on "Acknowledge and resolve" does not discard a kept draft', async () => {
  await addDefect(vehicle);
  await launchAs(fleet.fitter);
  await tap('AB12CDE', 'Acknowledge and resolve');
  await fill('Repair note', 'New valve');
  await tap('Close', 'Acknowledge and resolve');
  await tapAgain('Discard');

  expect(field('Repair note')).toHaveDisplayValue('New valve');
});

it('on Reopen only opens its sheet', async () => {
  await resolveDefect(await addDefect(vehicle));
  await launchAs(fleet.fitter);
  await tap('Defects', 'AB12CDE', 'Reopen');
  await tapAgain(/^Reopen/);

  expect(openSheet()).toBeDefined();
  expect(stored().defects).toMatchObject([{ status: 'resolved' }]);
});

it('on Reject does not send a kept draft', async () => {
  await addDefect(vehicle);
  await launchAs(fleet.manager);
  await tap('Defects', 'AB12CDE', 'Reject', 'Raised in error');
  await fill(/^Details/, 'Wrong vehicle');
  await tap('Close', 'Reject');
  await tapAgain('Reject defect');

  expect(stored().defects).toMatchObject([{ status: 'open' }]);
});

it('on a stepper counts', async () => {
  await launchAs(fleet.manager);
  await tap('Reports', 'Previous month');
  await tapAgain('Previous month');

  expect(words()).toContain('January 2027');
});
