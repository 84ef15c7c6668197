export default {
  signInCode: {
    subject: '{{code}} is your Rondalog sign-in code',
    greeting: 'Hello {{displayName}},',
    instruction: 'Enter this code in Rondalog to sign in to {{teamName}}:',
    validity:
      'It works once, within {{minuteCount}} minutes. If you asked for more than one code, use the newest.',
    warning: 'Do not share it. If you did not ask for a code, you can ignore this email.',
  },
};
