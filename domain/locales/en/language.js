export default {
  name: 'English',
  code: 'en',
  title: 'Language',
  system: 'Phone’s language',
  effect:
    'For the app and the emails that you get. A signed report keeps the language in which it was signed.',
  // A date-fns pattern.
  monthPattern: 'LLLL yyyy',
};
