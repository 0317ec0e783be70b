/** Why a change to a person or a depot is refused. */
export const people = {
  phone: 'Enter a phone number, such as +44 7700 900123',
  depotNameTaken: 'Another depot has this name',
  hasLeft: '{{name}} has been removed from the organisation',
  successor: 'Choose someone other than the person who is leaving',
  jobsRole: 'Choose someone in maintenance',
  deletionWaits:
    'An organisation needs a manager, so this deletion must wait until someone else is made one, under Organisation in the portal.',
} as const;
