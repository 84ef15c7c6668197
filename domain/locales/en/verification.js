export default {
  linkHeading: 'Verify this report',
  linkExplanation:
    'Scan the code or open the link to see what was signed, and compare it with this copy. Anyone with the link can read this report, except its photos.',
  qrCode: 'QR code of the verification link',
  title: 'Report verification',
  found: 'This report is on record',
  compare:
    'Below is what was signed, without the photos. Compare it with your copy: if anything differs, your copy has been changed.',
  voidedContent: 'Below is what was signed, without the photos and scores.',
  receivedAt: 'Received by this server',
  notFound: 'Report not found',
  notSynced:
    'The report may not have synced yet: it can be signed and shared while the phone is offline. Check that the link is complete, and try again later.',
  askSender:
    'If it still does not appear, ask the sender to sync and share the report again. Your copy may have been changed, or replaced by a version signed on another phone.',
};
