export const signIn = {
  signIn: {
    title: 'Sign in',
    intro: 'We will e-mail you a code. There is no password.',
    send: 'Send code',
    sent: 'If {{email}} has an account, a code is on its way. It lasts 10 minutes.',
    code: 'Code',
    back: 'Change address or get a new code',
    ended: 'Your session has ended',
  },
} as const;
