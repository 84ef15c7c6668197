export default {
  required: 'Fill in this field.',
  tooShort: 'Write at least {{minLength}} characters.',
  tooLong: 'Shorten this to {{maxLength}} characters or fewer.',
  emailInvalid: 'Enter an email address, such as name@company.com.',
  codeInvalid: 'Enter the 6 digits from the email.',
  typeRequired: 'Choose Physical or Walkthrough.',
  siteRequired: 'Choose a site, or add one.',
  zoneRequired: 'Choose a zone, or add one.',
  templateRequired: 'Choose a template.',
  severityRequired: 'Choose a severity.',
  immediateActionRequired: {
    high: 'A High finding needs an immediate action.',
    critical: 'A Critical finding needs an immediate action.',
  },
};
