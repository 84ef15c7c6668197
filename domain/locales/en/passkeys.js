export default {
  title: 'Passkeys',
  explanation: 'Sign in with your fingerprint, face or screen lock instead of an emailed code.',
  unsupported: 'These passkeys sign in as you on other phones. This phone cannot use them.',
  offline: 'You are offline. Passkeys need a network.',
  loadFailed: 'Your passkeys could not be loaded. {{reason}}',
  signIn: 'Sign in with a passkey',
  add: 'Add passkey',
  name: 'Passkey name',
  sharedPhoneWarning:
    'Anyone who can unlock this phone will be able to sign in as you. Do not add a passkey on a shared phone.',
  added: 'Added {{date}}',
  used: 'Last used {{date}}',
  unused: 'Not used yet',
  remove: 'Remove',
  removeNamed: 'Remove passkey {{name}}',
  removeTitle: 'Remove passkey?',
  removeMessage:
    '“{{name}}” will no longer sign in, and you will be signed out on every other phone. Unsent work waits there until you sign in again.',
};
