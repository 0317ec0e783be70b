import { randomUUID } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  addSchedule,
  addUser,
  addVehicle,
  alerts,
  asUser,
  card,
  controls,
  day,
  fill,
  fleet,
  goOffline,
  goOnline,
  happens,
  headings,
  launchAs,
  listed,
  passTyres,
  stored,
  tap,
  words,
} from './support';

/** Answers the system's calendar, which is native code. */
async function pickDate(shown: string, chosen: Date) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tap(shown);
  const event = { nativeEvent: { timestamp: chosen.getTime(), utcOffset: 0 } };
  await happens(() =>
    Platform.OS === 'android'
      ? open.mock.lastCall[0].onValueChange(event, chosen)
      : fireEvent(screen.getByLabelText('Choose a date'), 'change', event),
  );
}

describe('scheduling', () => {
  beforeEach(async () => {
    for (const plate of ['AA11AAA', 'BB22BBB', 'CC33CCC']) addVehicle(plate);
    addUser('inspector', 'Other Inspector');
    await launchAs(fleet.manager);
    await tap('Schedule inspection');
  });

  it('takes many vehicles, a date, an assignee and a repeat, with no signal', async () => {
    await goOffline();
    await tap('All in Main depot', 'BB22BBB', 'Tomorrow', 'Other Inspector');
    await pickDate('18 Mar 2027', new Date(2027, 2, 19));
    expect(words()).toEqual(expect.arrayContaining(['2 vehicles: AA11AAA, CC33CCC', '19 Mar 2027']));
    await fill(/^Repeat/, '28');
    await tap('Save', 'Due this week: 2');
    expect(card('CC33CCC')).toEqual(['CC33CCC', 'Due 19 Mar 2027 · Other Inspector']);

    await goOnline();
    expect(stored().schedules).toMatchObject(Array(2).fill({ dueDate: day(2), repeatDays: 28 }));
  });

  it('adds only the new lorry when a depot is scheduled again, and says so', async () => {
    const weekly = async (...choices: string[]) => {
      await tap(...choices, 'Other Inspector');
      await fill(/^Repeat/, '7');
    };
    await weekly('All in Main depot', 'CC33CCC');
    await tap('Save', 'Schedule inspection');
    await weekly('All in Main depot', 'Tomorrow');
    expect(alerts()).toContain('2 vehicles are already scheduled. Only 1 will be added.');
    await tap('Save');

    expect(
      stored()
        .schedules.map(({ registration }) => registration)
        .sort(),
    ).toEqual(['AA11AAA', 'BB22BBB', 'CC33CCC']);
  });

  it('asks about a date in the past', async () => {
    await tap('All in Main depot', 'Other Inspector');
    await pickDate('17 Mar 2027', new Date(2026, 2, 17));
    await tap('Save');
    expect(headings()).toContain('17 Mar 2026 is in the past');
    await tap('Keep editing');
    expect(stored().schedules).toEqual([]);

    await tap('Save', 'Schedule it anyway');
    expect(stored().schedules).toMatchObject(Array(3).fill({ dueDate: '2026-03-17' }));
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

it('takes a daily inspection that is three days late off Today, with no signal and after it is sent', async () => {
  const { id: vehicleId } = addVehicle('AB12CDE', { layoutCode: '2-2' });
  const daily = {
    id: randomUUID(),
    vehicleId,
    dueDate: day(-3),
    assigneeId: fleet.inspector.id,
    repeatDays: 1,
  };
  await asUser(fleet.manager).addSchedules({ body: { items: [daily] } });
  await launchAs(fleet.inspector);
  await goOffline();
  await tap('AB12CDE');
  await tap('Next');
  await passTyres(4);
  await tap('Submit inspection', 'Done');
  expect(words()).toContain('Nothing scheduled');

  await goOnline();
  expect(words()).toContain('Nothing scheduled');
  expect(stored().schedules.filter(({ status }) => status === 'open')).toMatchObject([{ dueDate: day(1) }]);
});

it('counts a long day’s inspections, and finds one by its fleet number', async () => {
  for (let number = 1; number <= 7; number += 1)
    await addSchedule(addVehicle(`AB1${number}CDE`, { fleetNumber: `T-10${number}` }), day());
  await launchAs(fleet.inspector);
  expect(headings()).toContain('Your inspections (7)');

  await fill('Search your inspections', 't104');
  expect(listed()).toEqual(['AB14CDE']);
  expect(card('AB14CDE')).toEqual(['AB14CDE', 'T-104 · Due today']);
  await fill('Search your inspections', 'ZZ');
  expect(words()).toContain('None of your inspections matches');
});
