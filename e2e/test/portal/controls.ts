export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, name) => within.getByLabel(name, { exact: true });

export const dialog = (page, name) => page.getByRole('dialog', { name });

export const rows = (within) => within.locator('tbody tr.ant-table-row:visible');

/** The name of a tab that has the focus starts with its place in the row. */
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`${name}$`) }).click();

export async function choose(within, label, option) {
  const select = within.getByRole('combobox', { name: label, exact: true });
  await select.click();
  await select.page().locator('.ant-select-item-option:visible', { hasText: option }).last().click();
  // A list of many stays open, over whatever is below it.
  await select.blur();
}

/** Presses a dialog's button, and waits for it to close. */
export async function confirm(form, name) {
  await button(form, name).click();
  await form.waitFor({ state: 'detached' });
}

/** Presses the button, and lets its request take effect but loses the reply. */
export async function loseReply(form, name, path) {
  const page = form.page();
  const isCall = (url) => url.pathname === path;
  await page.route(isCall, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(form, name).click();
  await form.getByText('It may have been saved').waitFor();
  await page.unroute(isCall);
}
