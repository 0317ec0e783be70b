// The app ignores a second tap on the same spot, and a script clicks faster than any hand. So the mouse's
// clicks lose their place, as a keyboard's do. Taps from `page.touchscreen` are left as they are.
const CLICKS_WITH_NO_PLACE = `addEventListener('click', (event) => {
  if (event.pointerType === 'mouse') Object.defineProperties(event, { pageX: { value: 0 }, pageY: { value: 0 } });
}, true)`;

/** The app's browser build, worked by role and label as a user would. It counts the taps that it makes. */
export function phoneOn(page) {
  // For pages still to load, and for one that is open already.
  void Promise.allSettled([page.addInitScript(CLICKS_WITH_NO_PLACE), page.evaluate(CLICKS_WITH_NO_PLACE)]);
  const visible = (locator) => locator.filter({ visible: true });
  const control = (role, name) => visible(page.getByRole(role, { name, exact: true }));
  /** Its name starts with its badge. */
  const tab = (name) => control('tab', new RegExp(`^(\\d+ )?${name}$`));
  const press = async (locator) => {
    await locator.first().click();
    phone.taps += 1;
  };
  const phone = {
    page,
    taps: 0,
    control,
    text: (words) => visible(page.getByText(words, { exact: true })).first(),
    sees: (words) => phone.text(words).waitFor(),
    card: (words) => visible(page.getByRole('button').filter({ hasText: words })),
    field: (label) => control('textbox', label).or(control('searchbox', label)),
    tap: (name) => press(control('button', name)),
    answer: (name) => press(page.getByRole('dialog').getByRole('button', { name, exact: true })),
    open: (words) => press(phone.card(words)),
    tab: (name) => press(tab(name)),
    choose: (name) => press(control('radio', name).or(control('checkbox', name))),
    toggle: (name) => press(control('switch', name)),
    tyre: (code) => press(visible(page.getByLabel(new RegExp(`^${code}, `)))),
    fill: (label, text) => phone.field(label).fill(text),
    badge: (count) => control('button', `Outbox, ${count} item${count === 1 ? '' : 's'} to send`).waitFor(),

    async signIn(email, codeFor) {
      await phone.fill('E-mail', email);
      await phone.tap('Send code');
      await phone.field('Code').waitFor();
      await phone.fill('Code', await codeFor(email));
      await phone.tap('Sign in');
      await tab('Today').waitFor();
      phone.taps = 0;
    },

    /** The browser's own setting, which the app reads when it starts. */
    async setTextSize(percent) {
      const settings = await page.context().newCDPSession(page);
      await settings.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
      await page.reload();
    },

    /** A browser's camera is a file chooser. */
    async addPhoto(file) {
      const thumbnails = visible(page.getByRole('button', { name: /^Remove photo/ }));
      const before = await thumbnails.count();
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap('Take photo')]);
      await chooser.setFiles(
        Buffer.isBuffer(file) ? { name: 'tyre.jpg', mimeType: 'image/jpeg', buffer: file } : file,
      );
      await thumbnails.nth(before).waitFor();
    },

    /** Types into whichever field has the focus, once that is the one with this label. */
    async type(label, digits) {
      await phone.field(label).and(page.locator(':focus')).waitFor();
      await page.keyboard.type(digits);
    },

    async pressReturn() {
      await page.keyboard.press('Enter');
      phone.taps += 1;
    },

    /** Reads healthy tyres with one tread value, from the current one on. */
    async readHealthyTyres(count) {
      if (!(await control('switch', 'Same for all three').isChecked()))
        await phone.toggle('Same for all three');
      for (let tyre = 0; tyre < count; tyre += 1) {
        await phone.type('Tread (mm)', '8');
        await phone.pressReturn();
        await phone.type('Pressure (kPa)', '800');
        await phone.pressReturn();
      }
    },
  };
  return phone;
}
