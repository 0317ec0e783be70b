export const start = {
  start: {
    noServer: 'This app has no server address',
    noServerHelp: 'Ask your administrator for a build with an https:// address in EXPO_PUBLIC_API_URL.',
    otherTab: 'The app is open in another window',
    otherTabHelp: 'Close that one to carry on here. To be a second user, open a private window.',
    unreadable: 'The phone’s records could not be read',
    unreadableHelp: 'Nothing has been deleted. Unlock the phone and try again.',
    homeScreen: 'Add this to your Home Screen before you sign in',
    homeScreenHelp:
      'Tap Share, then Add to Home Screen, and open it from there. In a browser tab, an iPhone can delete unsent work after a week.',
    openNative: { android: 'I have the Android app', iphone: 'I have the iPhone app' },
  },
  join: {
    intro: 'Type your organisation’s server address, or paste the link from your invitation.',
    address: 'Server address',
    continue: 'Continue',
    notAnAddress: 'Enter an address, such as tyres.example.com',
    notEncrypted: 'This address is not encrypted. Ask your administrator for one that starts with https://',
    question: 'Connect to this server?',
    caution:
      'Your e-mail address, code and reports will go there. Connect only if it is your organisation’s.',
    connect: 'Connect',
    linkIsFor: 'This link is for',
    fixed: 'This app works only with {{host}}',
    server: 'Server',
    another: 'Use another server',
    otherUser: '{{name}} is signed in here',
    otherUserHelp: 'This invitation is for {{email}}. To use it, sign out under Account first.',
  },
  lock: {
    title: 'Fleet Tyres is locked',
    unlock: 'Unlock',
    prompt: 'Unlock Fleet Tyres',
    byEmail: 'Sign in by e-mail instead',
  },
} as const;
