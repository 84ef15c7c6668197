export default {
  action: 'Import',
  title: 'Import a checklist',
  defaultSection: 'General',

  file: {
    heading: 'From a file',
    hint: 'An Excel workbook (.xlsx) or a CSV file of up to {{maxMegabytes}} MB. Use it as it is: titles, headers and signature lines are left out for you.',
    choose: 'Choose file',
    chooseAnother: 'Choose another file or paste',
    offline:
      'You are offline, and a file needs a connection. You can paste its cells below instead.',
    pasteInstead: 'You can also go back and paste the cells, which works offline.',
  },

  paste: {
    heading: 'Or paste it',
    hint: 'Copy cells from a spreadsheet, or a list with one item on each line. This works offline.',
    label: 'Lines or cells',
    placeholder: 'Fire safety:\nExit routes are clear\nExtinguishers are charged',
    source: 'Pasted text',
    preview: 'Preview pasted text',
    edit: 'Edit the text',
    clear: 'Clear text',
    clearTitle: 'Clear the text?',
    clearMessage: 'Everything that you pasted or typed here will be removed.',
  },

  preview: {
    title: 'Preview',
    sheet: 'Sheet {{number}} of {{total}}',
    sectionCount_one: '{{count}} section',
    sectionCount_other: '{{count, number}} sections',
    skippedCount_one: '{{count}} row skipped',
    skippedCount_other: '{{count, number}} rows skipped',
    view: 'Rows to show',
    items: 'Items ({{total, number}})',
    skipped: 'Skipped ({{total, number}})',
    empty: {
      items: 'No items were found. Try another sheet or column, or restore skipped rows.',
      skipped: 'No row was skipped.',
    },
    tooLong_one:
      'Row {{rowNumber}} is skipped because an item can have at most {{maxTextLength}} characters. To keep it, restore it under Skipped and shorten it in the editor.',
    tooLong_other:
      '{{count, number}} rows, starting with row {{rowNumber}}, are skipped because an item can have at most {{maxTextLength}} characters. To keep them, restore them under Skipped and shorten them in the editor.',
    undo: 'Undo last row change',
    discardMessage: 'Your changes to the rows will be lost. To keep them, open the editor.',
    finish: 'Open in editor',
  },

  blockers: {
    noItems: 'A template needs at least one item.',
    tooManyItems:
      'A template can have {{maxItemCount, number}} items. Skip some, or import the list in parts.',
  },

  columns: {
    show: 'Change columns',
    hide: 'Hide columns',
    none: 'No column',
    unnamed: 'Column {{letters}}',
    roles: {
      text: 'What to check',
      section: 'Section',
      guidance: 'Guidance',
      required: 'Required',
      photoRequired: 'Photo required',
    },
  },

  rows: {
    number: 'Row {{rowNumber}}',
    restore: 'Restore as item',
    change: { item: 'Make item', section: 'Make section', skipped: 'Skip row' },
    changed: {
      item: 'Row {{rowNumber}} is now an item',
      section: 'Row {{rowNumber}} is now a section',
      skipped: 'Row {{rowNumber}} is now skipped',
    },
  },

  skipReasons: {
    title: 'Title of the checklist',
    aboveTable: 'Above the table',
    header: 'Column headings',
    formField: 'A field to fill in or sign',
    noText: 'No text in the item column',
    note: 'A note or instruction',
    emptySection: 'A section with no items',
    belowTable: 'Below the table',
    textTooLong: 'Over {{maxTextLength}} characters',
    userChoice: 'Skipped by you',
  },

  // The keys are the `code` values of AppError.
  refusals: {
    import_old_format:
      'This file is in an old Office format, such as .xls. Open it, save it as an Excel workbook (.xlsx), and choose the new file.',
    import_pdf:
      'This file is a PDF, which has no cells to read. Choose the spreadsheet that it was made from, or copy its text and paste it.',
    import_password_protected:
      'This workbook is protected with a password. Save a copy without the password, and choose that copy.',
    import_unsupported_format:
      'This file is not an Excel workbook or a CSV file. Save or export it as .xlsx, or copy its text and paste it.',
    import_damaged:
      'This workbook is damaged or incomplete. Download it again, or open it and save a new copy as .xlsx.',
    import_unclosed_quote:
      'This CSV file has a quotation mark (") that is never closed, so its rows cannot be told apart. Close or remove the mark, or save the file as .xlsx.',
    import_empty: 'This file is empty. Choose the one that has your checklist.',
    import_not_utf8:
      'This CSV file is not saved as UTF-8, so its accents would be garbled. Save it as “CSV UTF-8” or as .xlsx, and choose the new file.',
    payload_too_large:
      'This file is larger than {{maxMegabytes}} MB. Save a copy without pictures or other sheets, or copy its cells and paste them.',
    import_content_too_large:
      'This file holds too much data: the limits are {{maxRowCount, number}} rows, {{maxColumnCount}} columns and {{maxCellCount, number}} cells. Copy only the checklist into a new workbook.',
    import_too_many_items:
      'This checklist has more than the {{maxItemCount, number}} items that a template can have. Split it, and import each part.',
    import_too_many_lines:
      'This text has more than {{maxRowCount, number}} lines. Paste up to {{maxItemCount, number}} items at a time.',
    import_sheet_not_found: 'This sheet is not in the workbook. Choose another sheet.',
  },
};
