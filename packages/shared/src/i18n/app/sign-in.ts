export const signIn = {
  signIn: {
    title: 'Sign in',
    again: 'Sign in again',
    intro: 'Enter your work e-mail and we will send you a code.',
    email: 'E-mail',
    sendCode: 'Send code',
    haveCode: 'I have a code',
    asking: 'Asking for a code for {{email}}. Type it as soon as it arrives.',
    typeCode: 'If you have a code for {{email}}, type it here.',
    codeSent: 'If {{email}} has an account, a code is on its way. It lasts 10 minutes.',
    code: 'Code',
    resend: 'Send a new code',
    otherEmail: 'Use another e-mail',
    leaver: 'If you have left, a manager can still erase your personal data. Ask them.',
    stranded_one: '{{count}} unsent item is kept on this phone. It goes when its author signs in.',
    stranded_other: '{{count}} unsent items are kept on this phone. They go when their author signs in.',
  },
} as const;
