export default {
  title: 'Account',
  email: 'Email',
  thisPhone: 'This phone',
  reportTimeZone: 'Time zone for reports',
  server: 'Server',
  appVersion: 'App version',
  supervisorsOnly: 'Supervisors only',
  noLongerSupervisor: 'This screen is for supervisors, and your role is now Inspector.',
  goHome: 'Go to Home',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need a network to sign in again.',
  signOutWithUnsentWork:
    'You have work that is only on this phone. It stays here for you, and nobody else who signs in will see it. You will need a network to sign in again.',
};
