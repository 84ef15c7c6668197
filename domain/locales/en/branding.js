export default {
  title: 'Name and logo',
  link: 'Name and logo on reports',
  explanation:
    'Both appear at the top of new reports and follow-ups. Reports that are already signed keep the ones they had.',
  name: 'Team name',
  renameTitle: 'Rename team',
  logo: 'Logo',
  noLogo: 'None yet. Choose a picture that reads well on white paper.',
  choose: 'Choose logo',
  replace: 'Change logo',
  remove: 'Remove logo',
  removeTitle: 'Remove the logo?',
  removeMessage: 'New reports will show only the team’s name. Signed reports keep their logo.',
  notDownloaded: 'The logo is not on this phone yet.',
  missingInReport: 'This PDF has no logo yet. Regenerate it when online.',
};
