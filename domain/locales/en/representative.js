export default {
  title: 'Area representative',
  add: 'Add the area representative’s signature',
  optional: 'Optional',
  explanation:
    'The person in charge of this area can sign the report too. Enter who they are, then hand them the phone.',
  name: 'Representative’s name',
  role: 'Job title or role',
  next: 'Next',

  signTitle: 'Read and sign',
  signingAs: 'You are signing as',
  subject: 'Safety inspection of {{zoneName}}, {{siteName}}, by {{inspectorName}}.',
  statement:
    'I was shown the results and findings of this inspection. My signature confirms that I have seen them, not that I agree with them.',
  disclosure:
    'Your name, role and signature are kept with the inspection and printed in its report. The results are below.',
  drawPrompt: 'Sign in the box with your finger.',
  returnPrompt: 'Save, then hand the phone back.',
  save: 'Save signature',
  discardTitle: 'Leave without saving?',
  discardMessage: 'The name and role are kept, but this signature is not.',

  status: {
    unsigned: 'Not signed yet.',
    outdated: 'The inspection changed after they signed, so they need to sign again.',
  },
  continue: 'Get signature',
  remove: 'Remove',
  removeLabel: 'Remove representative',
  removeTitle: 'Remove the representative?',
  removeMessage: 'Their name, role and signature will not be in the report.',
};
