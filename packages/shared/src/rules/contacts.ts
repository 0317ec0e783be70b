import type { Role, User } from '../types/people';

/** The people of a role who cover a depot: its own and those with no depot, or all of them if that is nobody. */
export function responsibleFor<Person extends Pick<User, 'role' | 'depotIds'>>(
  people: readonly Person[],
  role: Role,
  depotId: string | null | undefined,
): Person[] {
  const inRole = people.filter((person) => person.role === role);
  const covering = inRole.filter(
    ({ depotIds }) => depotIds.length === 0 || depotIds.some((id) => id === depotId),
  );
  return covering.length > 0 ? covering : inRole;
}

/** A `tel:` address. The "(0)" of "+44 (0)7700 900123" is not dialled. */
export const dialAddress = (phone: string): string =>
  `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
