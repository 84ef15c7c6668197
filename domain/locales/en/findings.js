export default {
  empty: 'No findings yet. Record them from the checklist during an inspection.',
  overdue: 'Overdue',
  noItem: 'Not on the checklist',
  noDescription: 'No description yet',
  unsaved: 'Not saved',
  unsavedChanges: 'Unsaved changes',

  record: 'Record finding',
  edit: 'Edit finding',
  description: 'Description',
  descriptionPlaceholder: 'What is wrong, and where?',
  severity: 'Severity',
  immediateActionPlaceholder: 'What did you do right away?',
  save: 'Save finding',
  signedNotice: 'The signed report keeps this finding as it was at signing.',

  discardNewTitle: 'Discard this finding?',
  discardChangesTitle: 'Discard your changes?',
  discardMessage: 'The text and photos that you have not saved will be lost.',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  delete: 'Delete finding',
  deleteTitle: 'Delete finding?',
  deleteMessage: 'The finding and its photos will be deleted.',
};
