export const signIn = {
  signIn: {
    title: 'Sign in',
    intro: 'We will e-mail you a code. There is no password.',
    ended: 'Your session has ended',
  },
} as const;
