/** How a registration is stored and shown. */
export const tidyRegistration = (typed: string): string =>
  typed.trim().replace(/\s+/g, ' ').toUpperCase().normalize('NFC');

/** What length, uniqueness and search go by: "ab12 cde" and "AB12-CDE" are one registration. */
export const registrationKey = (typed: string): string =>
  tidyRegistration(typed).replace(/[ .·\-\u2010-\u2015]/g, '');
