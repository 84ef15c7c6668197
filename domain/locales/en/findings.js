export default {
  empty: 'No findings yet. Record them from the checklist during an inspection.',
  overdue: 'Overdue',
  noItem: 'Not on the checklist',
  noDescription: 'No description yet',
  unsaved: 'Not saved',
  unsavedChanges: 'Unsaved changes',
  unsavedFindings: 'Findings to finish',

  record: 'Record finding',
  edit: 'Edit finding',
  description: 'Description',
  descriptionPlaceholder: 'What is wrong, and where?',
  severity: 'Severity',
  immediateActionPlaceholder: 'What did you do right away?',
  save: 'Save finding',
  signedNotice: 'The signed report keeps this finding as it was at signing.',
  inspectionFinished:
    'Its inspection was completed or deleted on another phone. You can still save this finding, but it will not be in a signed report.',
  locked: {
    closed: 'This finding is closed, so it cannot be changed.',
    deleted: 'This finding was deleted on another phone.',
  },
  lockedWithChanges: '{{reason}} You can save your text and new photos as a new finding.',
  saveAsNew: 'Save as new',

  discardNewTitle: 'Discard this finding?',
  discardChangesTitle: 'Discard your changes?',
  discardMessage: 'The text and photos that you have not saved will be lost.',
  keepEditing: 'Keep editing',

  delete: 'Delete finding',
  deleteTitle: 'Delete finding?',
  deleteMessage: 'The finding and its photos will be deleted.',
};
