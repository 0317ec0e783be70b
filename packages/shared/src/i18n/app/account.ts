export const account = {
  account: {
    role: 'Role',
    organisation: 'Organisation',
    lock: 'Biometric lock',
    location: 'Location permission',
    permission: { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' },
    allowLocation: 'Allow location',
    locationDeniedHelp: 'Inspections are saved with no location. You can allow it in the phone’s settings.',
    signOut: 'Sign out',
    signOutTitle_one: '{{count}} item is not sent yet',
    signOutTitle_other: '{{count}} items are not sent yet',
    signOutAnyway: 'Sign out anyway',
    signOutHelp: 'Your unsent work stays on this phone, and goes when you sign in here again.',
    signOutOfflineTitle: 'Sign out with no signal?',
    signOutOffline:
      'Signing in needs a signal. Until there is one, nobody can report a defect on this phone.',
    requestDeletion: 'Request data deletion',
    deletionTitle: 'Delete your personal data?',
    deletionHelp:
      'A manager will erase your name, e-mail, phone number, sessions and coordinates. Your inspections and defects stay, as safety records, under “Former user”.',
    deletionConfirm: 'Request deletion',
    deletionPending: 'Request pending',
  },
} as const;
