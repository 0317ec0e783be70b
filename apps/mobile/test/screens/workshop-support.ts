import { seenOf } from '@fleet-tyres/shared';
import { addEvent, launchAs, stored, tap } from './support';

export const onServer = ({ id }) => stored().defects.find((defect) => defect.id === id);

export const actionsOn = (defect) => onServer(defect).events.map(({ action }) => action);

/** Someone else acts, knowing all that the server does. */
export const actNow = (defect, action, fields = {}) =>
  addEvent(defect, action, { ...seenOf(onServer(defect)), ...fields });

export async function openAs(user, { reference }) {
  await launchAs(user);
  await tap('Defects', reference);
}
