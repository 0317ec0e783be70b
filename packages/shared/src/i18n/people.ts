/** Why a change to a person or a depot is refused. */
export const people = {
  phone: 'Enter a phone number, such as +44 7700 900123',
} as const;
