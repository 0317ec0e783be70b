import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test as base } from '../support/fixtures';
import { samplePhoto } from '../support/fleet';
import { button, confirm, dialog, field } from './controls';

const test = base
  .extend('fitter', ({ fleet }) => fleet.addPerson('maintenance'))
  .extend('defect', async ({ fleet }) => fleet.manager.raise(await fleet.addVehicle('AB12CDE')));

const HOUR_MS = 3_600_000;

const stored = (person, { id }) => person.api.getDefect({ params: { id } });
const actionsOf = ({ events }) => events.map(({ action }) => action);

async function loseNextReply(page, meanwhile = undefined) {
  const lose = async (route) => {
    await route.fetch();
    await meanwhile?.();
    await route.abort();
  };
  await page.route('**/events', lose, { times: 1 });
}

async function begin(page, step) {
  await button(page, step).click();
  return dialog(page, step);
}

test('a fitter with a slow clock acknowledges, must describe the repair, resolves and reopens', async ({
  fitter,
  defect,
  openPortal,
}) => {
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await page.reload();
  await expectText(
    page.locator('.steps'),
    /^Acknowledge Acknowledge and resolve Assign Mark as waiting Correct Add note$/,
  );
  await button(page, 'Acknowledge').click();

  const form = await begin(page, 'Resolve');
  await field(form, 'Repair note').fill('     ');
  await button(form, 'Resolve').click();
  await expectText(form, 'Describe the repair in at least 5 characters');
  await expectAccessible(page);
  await field(form, 'Repair note').fill('Tyre replaced');
  await field(form, 'Tread now (mm)').fill('1,2');
  await button(form, 'Resolve').click();
  await expectText(form, 'These figures still fail');
  await field(form, 'Tread now (mm)').fill('12');
  await confirm(form, 'Resolve');
  await expectText(dialog(page, defect.reference), /Resolved .* Repair Tread now 12\.0 mm Tyre replaced/);
  const resolved = await stored(fitter, defect);
  expect(actionsOf(resolved)).toEqual(['raise', 'acknowledge', 'resolve']);
  expect(Date.parse(defect.raisedAt) - Date.parse(resolved.resolvedAt)).toBeLessThan(HOUR_MS / 2);

  await confirm(await begin(page, 'Reopen'), 'Reopen');
  expect(await stored(fitter, defect)).toMatchObject({ status: 'open', revision: 1 });
});

test('a repair photo is turned upright and shrunk, and any other file is refused', async ({
  fitter,
  defect,
  openPortal,
}) => {
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Acknowledge and resolve');
  const attach = (buffer) =>
    form.locator('input[type=file]').setInputFiles({ name: 'tyre.jpg', mimeType: 'image/jpeg', buffer });
  await attach(Buffer.from('not a picture'));
  await expectText(form, 'could not be read as a photo');
  await attach(
    await sharp(await samplePhoto(4000, 3000))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
  );
  await button(form, 'Remove photo').waitFor();
  await field(form, 'Repair note').fill('Tyre replaced');
  await confirm(form, 'Acknowledge and resolve');

  const resolved = await stored(fitter, defect);
  expect(resolved).toMatchObject({ status: 'resolved', photoIds: [], pendingPhotoIds: [] });
  const photo = await fitter.api.downloadPhoto({ id: resolved.events[2].photoIds[0], size: 'full' });
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
  await expectCount(dialog(page, defect.reference).locator('.photos img'), 1);
});

test('a lost reply keeps the note, and trying again adds nothing twice', async ({
  fitter,
  defect,
  openPortal,
}) => {
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Acknowledge and resolve');
  await field(form, 'Repair note').fill('Tyre replaced');
  // Ant Design's own spinner joins the button's name, and stays there for good if the request fails quickly.
  const busy = button(form, 'Acknowledge and resolve').and(page.locator('.ant-btn-loading'));
  await loseNextReply(page, () => busy.waitFor());
  await button(form, 'Acknowledge and resolve').click();
  await expectText(form, "Can't reach the server");
  await confirm(form, 'Acknowledge and resolve');

  const resolved = await stored(fitter, defect);
  expect(actionsOf(resolved)).toEqual(['raise', 'acknowledge', 'resolve']);
  expect(resolved.repairNote).toBe('Tyre replaced');
});

test('a repair corrected after a lost reply keeps its new note and photo, and says so', async ({
  fitter,
  defect,
  openPortal,
}) => {
  await fitter.act(defect, 'acknowledge');
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Resolve');
  await field(form, 'Repair note').fill('Plugged it');
  await loseNextReply(page);
  await button(form, 'Resolve').click();
  await expectText(form, "Can't reach the server");
  await expectText(dialog(page, defect.reference), 'Repair Plugged it');

  await field(form, 'Repair note').fill('Patched from inside');
  await form
    .locator('input[type=file]')
    .setInputFiles({ name: 'tyre.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await button(form, 'Remove photo').waitFor();
  await confirm(form, 'Resolve');
  await expectText(dialog(page, 'Your first entry had already been saved'), 'added to the history as a note');
  expect((await stored(fitter, defect)).events.slice(2)).toMatchObject([
    { action: 'resolve', note: 'Plugged it' },
    { action: 'note', note: 'Patched from inside', photoIds: [expect.any(String)] },
  ]);
});

test('an open form shows what changed before it applies, and becomes a note once the defect closes', async ({
  fleet,
  fitter,
  defect,
  openPortal,
}) => {
  await fitter.act(defect, 'acknowledge');
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Resolve');
  await field(form, 'No fault found').check();
  await fleet.manager.act(defect, 'amend', { note: 'Cords are showing', changes: { severity: 'critical' } });
  await expectText(form, /changed after you began .* Medium to Critical Cords are showing/);
  await button(form, 'Resolve').click();
  await expectText(form, 'Read what changed');
  await field(form, 'I have read this').check();
  await button(form, 'Resolve').click();
  await confirm(dialog(page, 'without a repair?'), 'Keep editing');
  await field(form, 'Tyre replaced').check();
  await confirm(form, 'Resolve');
  const resolved = await stored(fitter, defect);
  expect(resolved).toMatchObject({ repairNote: 'Tyre replaced', repair: { outcome: 'replaced' } });

  const reopening = await begin(page, 'Reopen');
  await field(reopening, 'Why? (optional)').fill('Still losing air');
  await fitter.act(resolved, 'reopen');
  await confirm(reopening, 'Send as a note');
  expect((await stored(fitter, defect)).events.at(-1)).toMatchObject({
    action: 'note',
    note: 'Still losing air',
  });
});

test('a resolve that did not know of a change changes nothing, and says who did what', async ({
  fleet,
  fitter,
  defect,
  openPortal,
}) => {
  await fitter.act(defect, 'acknowledge');
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Resolve');
  await field(form, 'Repair note').fill('Plugged it');
  const rise = { note: 'Cords are showing', changes: { severity: 'critical' } };
  await page.route('**/events', (route) =>
    fleet.manager.act(defect, 'amend', rise).then(() => route.fallback()),
  );

  await confirm(form, 'Resolve');
  await expectText(dialog(page, 'This defect changed'), /from Sample Manager.*acknowledged by Sample Fitter/);
  await expectText(dialog(page, defect.reference), 'Arrived too late, so it changed nothing Plugged it');
});

test('a manager rejects a duplicate, and is asked before typed text is lost', async ({
  fleet,
  defect,
  openPortal,
}) => {
  const { manager } = fleet;
  const valve = await manager.raise({ id: defect.vehicleId }, { category: 'valve', severity: 'low' });
  const page = await openPortal(manager, '/defects');
  await page.getByRole('link', { name: defect.reference }).click();
  await expectText(page.locator('.steps'), /^Assign Mark as waiting Correct Add note Reject$/);
  const form = await begin(page, 'Reject');
  await button(form, 'Reject').click();
  await expectText(form, 'Choose one of these');
  await field(form, `Duplicate of ${valve.reference}: Valve · Low`).check();
  await expectText(form, `${valve.reference} becomes Medium`);
  await field(form, 'Details (optional)').fill('Reported twice');
  for (const leave of [() => page.keyboard.press('Escape'), () => page.evaluate('history.back()')]) {
    await leave();
    await confirm(dialog(page, 'Discard what you entered?'), 'Keep editing');
  }
  await confirm(form, 'Reject');
  await expectText(page.locator('.steps'), /^Add note$/);
  expect((await stored(manager, defect)).events[1].note).toBe(
    `Duplicate of ${valve.reference}. Reported twice`,
  );
  expect((await stored(manager, valve)).severity).toBe('medium');
});

test('a link to a defect that does not exist says so', async ({ fleet, openPortal }) => {
  const id = randomUUID();
  const { message } = await stored(fleet.manager, { id }).catch((error) => error);
  const page = await openPortal(fleet.manager, `/defects/${id}`);
  await expectText(page.getByRole('dialog').getByRole('alert'), message);
});
