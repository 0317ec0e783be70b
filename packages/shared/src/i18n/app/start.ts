export const start = {
  start: {
    noServer: 'This app has no server address',
    noServerHelp: 'Ask your administrator for a build with an https:// address in EXPO_PUBLIC_API_URL.',
    otherTab: 'The app is open in another tab',
    otherTabHelp: 'Close that tab to carry on here. To be a second user, open a private window.',
    unreadable: 'The phone’s records could not be read',
    unreadableHelp: 'Nothing has been deleted. Unlock the phone and try again.',
  },
  lock: {
    title: 'Fleet Tyres is locked',
    unlock: 'Unlock',
    prompt: 'Unlock Fleet Tyres',
    byEmail: 'Sign in by e-mail instead',
  },
} as const;
