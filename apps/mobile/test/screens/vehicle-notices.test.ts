import {
  addVehicle,
  alerts,
  asUser,
  badge,
  fill,
  fleet,
  goOffline,
  goOnline,
  launchAs,
  openVehicle,
  page,
  stored,
  tap,
  wait,
  words,
} from './support';

describe('a vehicle added offline whose registration was taken meanwhile', () => {
  let existing;
  beforeEach(async () => {
    await launchAs(fleet.manager);
    await goOffline();
    await tap('Vehicles', 'Add vehicle');
    await fill('Registration', 'AB12CDE');
    await tap('Save', 'Report defect', 'AB12CDE', 'Bulge', 'Take photo', 'Send', 'Today');
    existing = addVehicle('AB12 CDE');
    await goOnline();
  });

  it('holds its reports, and sends them once the registration is changed', async () => {
    expect(alerts()).toEqual([
      'Do not drive AB12CDE',
      expect.stringContaining('Registration already used: AB12CDE'),
    ]);
    expect(page()).toContain('Saved | Held in the Outbox');
    expect(words()).toContain('Not sent yet. Tell the workshop.');
    expect(badge()).toBe(3);

    await tap('Change registration');
    await fill('Registration', 'AB12CDF');
    await tap('Save');
    expect(alerts()).toEqual(['Do not drive AB12CDF']);
    expect(badge()).toBe(0);
    expect(stored()).toMatchObject({ defects: [{ registration: 'AB12CDF' }], photoIds: { length: 1 } });
  });

  it('can give its reports to the existing vehicle', async () => {
    await tap('Use the existing vehicle');

    expect(alerts()).toEqual(['Do not drive AB12 CDE']);
    expect(badge()).toBe(0);
    expect(stored()).toMatchObject({ defects: [{ vehicleId: existing.id }], vehicles: { length: 1 } });
  });
});

describe('a vehicle that two managers edited', () => {
  let vehicle;
  beforeEach(async () => {
    vehicle = addVehicle();
    await launchAs(fleet.manager);
    await goOffline();
  });

  async function editHere() {
    await wait(5000);
    await openVehicle();
    await tap('Edit', 'Van', 'Save', 'Back', 'Today');
  }

  async function editElsewhere() {
    await wait(5000);
    const updatedAt = new Date().toISOString();
    await asUser(fleet.manager).updateVehicle({
      params: { id: vehicle.id },
      body: { ...vehicle, type: 'bus', updatedAt, baseUpdatedAt: vehicle.updatedAt },
    });
  }

  it.each([
    ['this phone’s', [editElsewhere, editHere], /Your edit was later.*Van, not Bus/i, 'Van'],
    ['the other', [editHere, editElsewhere], /after you.*Bus, not Van/i, 'Bus'],
  ])('keeps %s edit when that is the later, and says what changed', async (_, edits, notice, type) => {
    for (const edit of edits) await edit();
    await goOnline();
    expect(alerts()).toEqual([expect.stringMatching(notice)]);
    expect(stored().vehicles).toMatchObject([{ type: type.toLowerCase() }]);

    await tap('Open vehicle');
    expect(page()).toContain(`${type} · 6 positions`);
    await tap('Back', 'Dismiss');
    expect(alerts()).toEqual([]);
  });
});
