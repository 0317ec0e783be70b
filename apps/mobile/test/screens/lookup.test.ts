import {
  addSchedule,
  addVehicle,
  day,
  fleet,
  goOffline,
  holdCalls,
  launchAs,
  page,
  tap,
  words,
} from './support';

it('blames the server for a 500 and the signal for silence, and offers Retry', async () => {
  await launchAs(fleet.manager);
  const problem = { kind: 'foreign', status: 500 };
  const recover = fleet.link.inject({ kind: 'problem', problem }, { calls: ['monthReport'] });
  await tap('Reports');
  expect(page()).toContain('The server is not working just now (error 500)');
  expect(page()).not.toContain('needs a connection');

  recover();
  await tap('Retry');
  expect(page()).toContain('Compliance');

  await goOffline();
  await tap('Previous month', 'Previous month');
  expect(words()).toContain('This needs a connection.');
});

it('shows how far the first pull has come', async () => {
  const vehicle = addVehicle();
  for (let days = 1; days <= 12; days += 1) await addSchedule(vehicle, day(days));
  const answer = holdCalls('vehicleFeed');
  await launchAs(fleet.inspector);
  expect(words()).toContain('Loading your fleet. Records so far: 12');

  await answer();
  expect(page()).not.toContain('Loading');
});
