export default {
  title: 'Exports',
  typeLabel: 'What to export',
  type: { workbook: 'Spreadsheet', auditPack: 'Audit pack' },
  description: {
    workbook:
      'An Excel file with the findings and their action plans, the inspections and every answer.',
    auditPack:
      'A ZIP file for an auditor, with the reports, photos, signatures, spreadsheet and history of changes. It can be large, so Wi-Fi is best.',
  },
  dateRange: '{{fromDate}} to {{toDate}}',
  ownWorkOnly:
    'Your exports have your own inspections, and the findings that you recorded or are responsible for.',
  offline: 'You are offline. Exports need a network.',
  export: 'Export',
  exportAnyway: 'Export anyway',

  stage: {
    syncing: 'Syncing first…',
    preparing: 'Preparing the export…',
    downloading: 'Downloading…',
  },
  fileSize: '{{size, number}}\u00A0{{symbol}}',
  downloadedSize: '{{size}} of about {{total}}',
  keepOpen: 'Keep Rondalog open until it finishes.',

  ready: 'Ready to share',
  inspectionCount_one: '{{count}}\u00A0inspection',
  inspectionCount_other: '{{count, number}}\u00A0inspections',
  findingCount_one: '{{count}}\u00A0finding',
  findingCount_other: '{{count, number}}\u00A0findings',
  missingFiles_one:
    '{{count}} file is missing, probably because it has not been uploaded yet. The pack lists it.',
  missingFiles_other:
    '{{count, number}} files are missing, probably because they have not been uploaded yet. The pack lists them.',
  unsentWorkOmitted: 'Work that this phone has not sent is not in the export.',

  empty: 'Nothing was recorded in this period. Choose another period or site.',
  unsentWork: 'This phone still has unsent work.',
  unsentWorkExplanation: 'The export would not include it. Open Sync to see what is waiting.',
  failed: 'The export was not made.',
  storageLow:
    'The phone needs {{size}} more free storage. Free some space, or choose one site or a shorter period.',
  // The keys are the `code` values of AppError.
  error: {
    export_too_large: 'That is too much for one export. Choose one site or a shorter period.',
    export_unknown_site: 'This site has not reached the server yet. Open Sync to see why.',
    too_many_exports: 'You have other exports running. Try again in a few minutes.',
    not_found:
      'Exports need the Rondalog server, and this app is not connected to one that makes them.',
    download_interrupted:
      'The download stopped before the end, so nothing was kept. Check your connection and try again. If it keeps happening, tell whoever runs your server.',
  },
};
