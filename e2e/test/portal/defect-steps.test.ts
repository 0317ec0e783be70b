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

const stored = (person, { id }) => person.api.getDefect({ params: { id } });
const actionsOf = ({ events }) => events.map(({ action }) => action);

async function begin(page, step) {
  await button(page, step).click();
  return dialog(page, step);
}

test('a fitter acknowledges, must describe the repair, resolves and reopens', async ({
  fitter,
  defect,
  openPortal,
}) => {
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  await expectText(page.locator('.steps'), /^Acknowledge Acknowledge and resolve Add note$/);
  await button(page, 'Acknowledge').click();

  const form = await begin(page, 'Resolve');
  await field(form, 'Repair note').fill('     ');
  await button(form, 'Resolve').click();
  await expectText(form, 'Describe the repair in at least 5 characters');
  await expectAccessible(page);
  await field(form, 'Repair note').fill('Tyre replaced');
  await confirm(form, 'Resolve');
  await expectText(dialog(page, defect.reference), /Resolved .* Repair Tyre replaced/);
  expect(actionsOf(await stored(fitter, defect))).toEqual(['raise', 'acknowledge', 'resolve']);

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
  expect(await sharp(await photo.arrayBuffer()).metadata()).toMatchObject({ width: 1200, height: 1600 });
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
  await page.route('**/events', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(form, 'Acknowledge and resolve').click();
  await expectText(form, "Can't reach the server");
  await confirm(form, 'Acknowledge and resolve');

  const resolved = await stored(fitter, defect);
  expect(actionsOf(resolved)).toEqual(['raise', 'acknowledge', 'resolve']);
  expect(resolved.repairNote).toBe('Tyre replaced');
});

test('a resolve written before the defect was reopened changes nothing, and says so', async ({
  fitter,
  defect,
  openPortal,
}) => {
  await fitter.act(defect, 'acknowledge');
  const page = await openPortal(fitter, `/defects/${defect.id}`);
  const form = await begin(page, 'Resolve');
  await field(form, 'Repair note').fill('Plugged it');
  await fitter.act(defect, 'resolve', { note: 'Patched' });
  await fitter.act(await fitter.act(defect, 'reopen'), 'acknowledge');
  await expectText(dialog(page, defect.reference), 'Reopened');

  await confirm(form, 'Resolve');
  await expectText(dialog(page, 'This defect changed'), 'Its status is now: Acknowledged');
  await expectText(dialog(page, defect.reference), 'Arrived too late, so it changed nothing Plugged it');
});

test('a manager rejects with a reason, and is asked before typed text is lost', async ({
  fleet,
  defect,
  openPortal,
}) => {
  const page = await openPortal(fleet.manager, `/defects/${defect.id}`);
  await expectText(page.locator('.steps'), /^Reject as duplicate Add note$/);
  const form = await begin(page, 'Reject as duplicate');
  await button(form, 'Reject as duplicate').click();
  await expectText(form, 'Give a reason');
  await field(form, 'Reason').fill('Reported twice');
  await page.keyboard.press('Escape');
  await confirm(dialog(page, 'Discard what you entered?'), 'Keep editing');
  await confirm(form, 'Reject as duplicate');
  await expectText(page.locator('.steps'), /^Add note$/);
  expect((await stored(fleet.manager, defect)).events[1]).toMatchObject({
    action: 'reject',
    note: 'Reported twice',
  });
});

test('a link to a defect that does not exist says so', async ({ fleet, openPortal }) => {
  const id = randomUUID();
  const { message } = await stored(fleet.manager, { id }).catch((error) => error);
  const page = await openPortal(fleet.manager, `/defects/${id}`);
  await expectText(page.getByRole('dialog').getByRole('alert'), message);
});
