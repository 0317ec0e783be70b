import { expectText } from '../support/checks';
import { button, choose, confirm, dialog, field, openTab, rows } from '../portal/controls';
import { test } from './fixtures';

test('from an empty organisation to a defect that shows in the open portal', async ({
  fleet,
  openPortal,
  openApp,
}) => {
  const portal = await openPortal(fleet.manager, '/organisation/depots');
  await button(portal, 'Add depot').click();
  await field(portal, 'Name').fill('North depot');
  await confirm(dialog(portal, 'Add depot'), 'Save');
  await openTab(portal, 'People');
  for (const role of ['Inspector', 'Maintenance']) {
    await button(portal, 'Add person').click();
    const form = dialog(portal, 'Add person');
    await field(form, 'Name').fill(`Sample ${role}`);
    await field(form, 'E-mail').fill(`${role}@example.com`);
    await form.getByRole('radio', { name: role }).check();
    await choose(form, 'Depots', 'North depot');
    await confirm(form, 'Save');
  }
  await portal.goto('/portal/defects');

  const manager = await openApp(fleet.manager);
  await manager.tab('Vehicles');
  await manager.sees('Add your first vehicle');
  await manager.tap('Add vehicle');
  await manager.fill('Registration', 'ab12 cde');
  await manager.choose('North depot');
  await manager.tap('Save');
  await manager.tab('Today');
  await manager.badge(0);

  const inspector = await openApp({ email: ' Inspector@example.com' });
  await inspector.tap('Report defect');
  await inspector.tap('AB12 CDE');
  await inspector.choose('Loose wheel nut');
  await inspector.tap('Send');

  await expectText(rows(portal), /AB12 CDE.*Loose wheel nut/);
});
