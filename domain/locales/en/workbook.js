// An exported template. The import must know these words: see domain/import/vocabulary.js.
export default {
  sheetName: 'Checklist',
  name: 'Template',
  type: 'Type',
  columns: {
    section: 'Section',
    text: 'Item',
    guidance: 'Guidance',
    required: 'Required',
    photoRequired: 'Photo required',
  },
  yes: 'Yes',
  no: 'No',
};
