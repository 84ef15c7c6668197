export default {
  tagline: 'Safety inspections, with or without a signal',
  emailInstructions: 'Enter your work email to get a sign-in code.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  codeInstructions:
    'If {{email}} belongs to a team, we have emailed it a code that works for {{minutes}} minutes.',
  code: '6-digit code',
  submit: 'Sign in',
  changeEmail: 'Change email',
  resendCode: 'Send a new code',
  codeResent: 'Use the code in the newest email.',
  offline: 'You are offline. Connect to sign in; after that, Rondalog works without a network.',
  expired: 'Your sign-in has expired. Your work is safe on this phone: sign in again to continue.',
};
