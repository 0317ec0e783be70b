import {
  addSchedule,
  addUser,
  addVehicle,
  alerts,
  card,
  controls,
  day,
  fill,
  fleet,
  goOffline,
  goOnline,
  headings,
  launchAs,
  listed,
  stored,
  tap,
  words,
} from './support';

describe('scheduling', () => {
  beforeEach(async () => {
    for (const plate of ['AA11AAA', 'BB22BBB', 'CC33CCC']) addVehicle(plate);
    addUser('inspector', 'Other Inspector');
    await launchAs(fleet.manager);
    await tap('Schedule inspection');
  });

  it('takes many vehicles, a date, an assignee and a repeat, with no signal', async () => {
    await goOffline();
    await tap('All in Main depot', 'BB22BBB', 'Tomorrow', 'A day later', 'Other Inspector');
    expect(words()).toEqual(expect.arrayContaining(['2 vehicles: AA11AAA, CC33CCC', '19 Mar 2027']));
    await fill(/^Repeat/, '28');
    await tap('Save', 'Due this week: 2');
    expect(card('CC33CCC')).toEqual(['CC33CCC', 'Due 19 Mar 2027 · Other Inspector']);

    await goOnline();
    expect(stored().schedules).toMatchObject(Array(2).fill({ dueDate: day(2), repeatDays: 28 }));
  });

  it('names what is missing or wrong, and offers no fitter as the assignee', async () => {
    await fill(/^Repeat/, '0');
    await tap('Save');

    expect(alerts()).toEqual(
      expect.arrayContaining(['Choose a vehicle', 'Choose who will inspect', 'Repeat every 1 to 730 days']),
    );
    expect(controls()).not.toContain('Sample Fitter');
    expect(stored().schedules).toEqual([]);
  });
});

describe('with inspections due before, on and after today', () => {
  beforeEach(async () => {
    await addSchedule(addVehicle('TO11DAY'), day());
    await addSchedule(addVehicle('LA22LAT'), day(-2));
    await addSchedule(addVehicle('SU33SUN'), day(4));
    await addSchedule(addVehicle('MO44MON'), day(5));
    await addSchedule(addVehicle('OT55OTH'), day(-9), addUser('inspector', 'Other Inspector'));
  });

  it('shows an inspector their own overdue ones and today’s, earliest first', async () => {
    await launchAs(fleet.inspector);
    expect(listed()).toEqual(['LA22LAT', 'TO11DAY']);
    expect(card('LA22LAT')).toEqual(['LA22LAT', 'Overdue', 'Due 15 Mar 2027']);

    await tap('TO11DAY');
    expect(headings()).toContain('Inspection of TO11DAY');
  });

  it('opens the list behind each of a manager’s counts, and the vehicle behind each row', async () => {
    await launchAs(fleet.manager);
    await tap('Overdue: 2');
    expect(listed()).toEqual(['OT55OTH', 'LA22LAT']);

    await tap('Back', 'Due this week: 2');
    expect(listed()).toEqual(['TO11DAY', 'SU33SUN']);
    await tap('SU33SUN');
    expect(headings()).toContain('SU33SUN');
  });
});
