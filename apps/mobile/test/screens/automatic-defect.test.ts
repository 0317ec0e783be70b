import {
  addDefect,
  addInspection,
  addVehicle,
  alerts,
  card,
  control,
  controls,
  enterTreads,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  headings,
  images,
  launchAs,
  page,
  passTyres,
  startInspection,
  stored,
  tap,
  words,
} from './support';

let vehicle;
beforeEach(() => {
  vehicle = addVehicle('AB12CDE', { layoutCode: '2-2' });
});

async function startOnWornTyre() {
  await launchAs(fleet.inspector);
  await startInspection();
  await enterTreads('1.2', '2.0', '2.1');
}

async function passTheRest(count = 3) {
  await tap('Next');
  await passTyres(count);
}

it('says at Finish which tyre is worst and what will be raised', async () => {
  await startOnWornTyre();
  await tap('Next');
  await enterTreads('8');
  await tap('Bulge', 'Next');
  await enterTreads('8');
  await fill('Pressure (kPa)', '0');
  await passTheRest(1);

  expect(alerts()).toEqual(['1 critical defect will be raised', '2 high defects will be raised']);
  expect(page()).toContain('Worst position | Fail | A2-LO · Axle 2, left');
  await tap('Submit inspection');
  expect(
    stored()
      .defects.map(({ severity }) => severity)
      .sort(),
  ).toEqual(['critical', 'high', 'high']);
});

it('is there at once offline, linked both ways, and can be acted on once it is sent', async () => {
  await startOnWornTyre();
  await goOffline();
  await tap('Take photo');
  await passTheRest();
  await tap('Submit inspection');
  expect(alerts()).toContain('Not sent yet. Tell the workshop.');

  await tap('Done', 'Back', 'Defects');
  expect(card('AB12CDE')).toEqual(
    expect.arrayContaining(['A1-LO', 'High', 'Automatic', 'Will send when online']),
  );
  await tap('AB12CDE');
  expect(words()).toContain('Tread 1.2/2.0/2.1 mm, below the 1.6 mm limit');
  expect(images()).toHaveLength(1);
  expect(controls()).not.toContain('Add note');
  const [title] = headings();

  await tap('Open inspection');
  expect(headings()).toContain('Inspection of AB12CDE');
  await tap('Open defect');
  expect(headings()).toContain(title);

  await goOnline();
  expect(controls()).toContain('Add note');
  expect(stored().defects.map(({ reference }) => `Defect ${reference}`)).toEqual([title]);
});

it('adds a repeat finding to the open defect, as "×2" with the latest figures', async () => {
  await addInspection(vehicle, { tyres: { 'A1-LO': { treadMm: [1.4, 2, 2] } } });
  await startOnWornTyre();
  await passTheRest();
  expect(alerts()).toEqual([expect.stringContaining('added to the open defect on A1-LO')]);

  await tap('Submit inspection', 'Open defect');
  expect(words()).toContain('×2');
  expect(page()).toContain('A1-LO · Axle 1, left | Tread 1.2/2.0/2.1 mm');
  expect(stored().defects).toHaveLength(1);
});

it('raises the severity of a milder defect on that tyre', async () => {
  await addDefect(vehicle, { positionCode: 'A1-LO', category: 'tread', severity: 'medium' });
  await startOnWornTyre();
  await passTheRest();
  await tap('Submit inspection', 'Open defect');

  expect(words()).toContain('High');
  expect(stored()).toMatchObject({ defects: [{ severity: 'high' }], alerts: [{ severity: 'high' }] });
});

describe('the Defect toggle', () => {
  it('opens the form filled in from the reading, and no second defect follows', async () => {
    await startOnWornTyre();
    await tap('Take photo', 'Defect');
    expect(controls('radio', { checked: true })).toEqual(['A1-LO, Axle 1, left', 'High', 'Tread']);
    expect(field(/^Description/)).toHaveDisplayValue('Tread 1.2/2.0/2.1 mm, below the 1.6 mm limit.');
    expect(images()).toHaveLength(1);

    await tap('Send');
    expect(control('Defect')).toBeChecked();
    expect(stored().defects).toMatchObject([{ positionCode: 'A1-LO', automatic: false, lat: 52.4862 }]);

    await passTheRest();
    await tap('Submit inspection');
    expect(stored()).toMatchObject({ defects: [{ pendingPhotoIds: [] }], photoIds: { length: 1 } });
  });

  it('asks about a doubtful unit before a pressure can become a defect', async () => {
    await startOnWornTyre();
    await fill('Pressure (kPa)', '110');
    await tap('Defect');

    expect(headings()).toEqual(['Is that in psi?']);
  });

  it('leaves the reading and its photo alone if the form is discarded', async () => {
    await startOnWornTyre();
    await tap('Take photo', 'Defect', 'Back', 'Discard');
    expect(control('Defect')).not.toBeChecked();

    await passTheRest();
    await tap('Submit inspection');
    expect(stored()).toMatchObject({ defects: [{ automatic: true }], photoIds: { length: 1 } });
  });

  it('raises a defect that outlives a discarded inspection', async () => {
    await startOnWornTyre();
    await tap('Defect', 'Send', 'Back');
    expect(alerts()).toEqual([]);
    await tap('Discard');

    expect(controls()).toContain('Start inspection');
    expect(stored()).toMatchObject({ defects: { length: 1 }, inspections: [] });
  });

  it('does not offer a link to an inspection that is still a draft', async () => {
    await startOnWornTyre();
    await tap('Defect', 'Send', 'Defect');

    expect(headings()).toContain('History');
    expect(controls()).not.toContain('Open inspection');
  });
});
