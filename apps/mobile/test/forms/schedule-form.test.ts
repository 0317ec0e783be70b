import { scheduleFormSchema } from '../../src/forms/schedule-form';
import { manager, sampleVehicle } from './samples';

const withRepeat = (repeatDays) =>
  scheduleFormSchema.safeParse({
    vehicleIds: [sampleVehicle().id],
    dueDate: '2027-03-17',
    assigneeId: manager.id,
    repeatDays,
  });

it.each([
  ['', null],
  [' 28 ', 28],
  ['730', 730],
])('reads a repeat of "%s" as %s', (text, days) => {
  expect(withRepeat(text).data.repeatDays).toBe(days);
});

it.each(['0', '731', '1,5', '-7', 'weekly'])('refuses a repeat of "%s"', (text) => {
  expect(withRepeat(text).error.issues).toMatchObject([
    { path: ['repeatDays'], message: 'Repeat every 1 to 730 days' },
  ]);
});
