export default {
  greeting: 'Hello {{displayName}},',
  signInCode: {
    subject: '{{code}} is your Rondalog sign-in code',
    instruction: 'Enter this code in Rondalog to sign in to {{teamName}}:',
    validity:
      'It works once, within {{minuteCount}} minutes. If you asked for more than one code, use the newest.',
    warning: 'Do not share it. If you did not ask for a code, you can ignore this email.',
  },
  welcome: {
    subject: 'You have been added to {{teamName}} on Rondalog',
    summary: {
      inspector:
        '{{supervisorName}} has added you to {{teamName}} as an inspector. The team uses the Rondalog app for its safety inspections.',
      supervisor:
        '{{supervisorName}} has added you to {{teamName}} as a supervisor. The team uses the Rondalog app for its safety inspections.',
    },
    instruction:
      'To sign in, open Rondalog on your phone and enter {{email}}. We will email you a code; there is no password.',
    contact:
      'If you do not have the app yet, or did not expect this email, write to {{supervisorName}} at {{supervisorEmail}}.',
  },
  passkeyAdded: {
    subject: 'A passkey was added to your Rondalog account',
    summary:
      'The passkey “{{passkeyName}}” can now sign in to {{teamName}} as you, without a code.',
    warning:
      'If you did not add it, open Account in Rondalog and remove it. That also signs you out on every other phone. Then tell your supervisor.',
  },
};
