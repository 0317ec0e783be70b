/** Whole jobs that several tests pass through on the way to their point. */
import { fleet } from './fleet';
import { controls } from './look';
import { wait } from './time';
import { fill, pressReturn, tap, type } from './touch';

export async function signIn({ email }) {
  await fill('E-mail', email);
  await tap('Send code');
  await type(fleet.backend.codeFor(email));
  await tap('Sign in');
}

export const report = (fault = 'Leaking valve', registration = 'AB12CDE') =>
  tap('Report defect', registration, fault, 'Send');

/** On the defect that is open. */
export async function addNote(text: string) {
  await tap('Add note');
  await fill(/^Note/, text);
  await tap('Save note');
}

export const openVehicle = (registration = 'AB12CDE') => tap('Vehicles', registration);

/** As far as the first tyre. */
export async function startInspection() {
  await openVehicle();
  await tap('Start inspection', 'Next');
}

/** Waits for the focus to move on by itself. */
export const pause = () => wait(1000);

export async function enterTreads(inner, centre = inner, outer = inner) {
  await fill('Inner (mm)', inner);
  await fill('Centre (mm)', centre);
  await fill('Outer (mm)', outer);
}

/** Gives this tyre and the next ones a good tread, and no pressure. */
export async function passTyres(count: number) {
  if (controls('switch', { checked: false }).includes('Same for all three')) await tap('Same for all three');
  for (let done = 0; done < count; done += 1) {
    await type('8');
    await pressReturn();
    await pressReturn();
  }
}
