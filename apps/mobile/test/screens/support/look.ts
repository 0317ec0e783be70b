/** What the user can see and reach. An open sheet covers everything else. */
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;

const TAPPABLE = /^(button|tab|radio|checkbox|switch)$/;

export const openSheet = () => screen.root.findAll((node) => node.type === 'Modal').at(-1);

/** The lock hides the app, and the library takes a sheet inside it as hidden too. */
function inView() {
  const sheet = openSheet();
  return sheet && !isHiddenFromAccessibility(sheet) ? sheet : screen.root;
}

const textOf = (node): string => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Each piece of text, from the top. */
export const words = (part = inView()): string[] => within(part).queryAllByText(/\S/).map(textOf);

/** All of it as one line. */
export const page = (part = inView()): string => words(part).join(' | ');

export const headings = () => within(inView()).queryAllByRole('heading').map(textOf);

export const alerts = () => within(inView()).queryAllByRole('alert').map(textOf);

const nameOf = (element): string => element.props.accessibilityLabel ?? page(element);

export const controls = (role: Name = TAPPABLE, state = {}) =>
  within(inView()).queryAllByRole(role, state).map(nameOf);

function theOne(found, name: Name) {
  if (found.length === 1) return found[0];
  throw new Error(`Found ${found.length} named ${name}. The screen says: ${page()}`);
}

/** A button, chip or switch. `group` tells apart two of one name. */
export function control(name: Name, group?: string) {
  const part = group ? theOne(within(inView()).queryAllByLabelText(group), group) : inView();
  return theOne(within(part).queryAllByRole(TAPPABLE, { name }), name);
}

export const field = (label: Name) =>
  theOne(
    within(inView())
      .queryAllByLabelText(label)
      .filter(({ type }) => type === 'TextInput'),
    label,
  );

/** The words of the tappable card that holds this text. */
export const card = (text: Name) => words(control(text));

/** The registration on each card, in order. */
export const listed = () =>
  within(inView())
    .queryAllByRole('button')
    .flatMap((each) => words(each).find((text) => /^[A-Z]{2}\d\d ?[A-Z]{3}$/.test(text)) ?? []);

/** The value that stands beside a name. */
export function fact(name: string) {
  const all = words();
  return all.includes(name) ? all[all.indexOf(name) + 1] : undefined;
}

export const history = () => words(within(inView()).getByLabelText('History'));

/** What stands by the defect form's Send button. */
export const summary = () => words(within(inView()).getByLabelText('What you are sending'));

export const rings = () => within(inView()).queryAllByLabelText('Ring round the damage');

export const images = () => within(inView()).queryAllByLabelText('Photo');

export const badge = () => Number(words(control(/^Outbox, /))[0]);
