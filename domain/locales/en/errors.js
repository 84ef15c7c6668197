// Keys in snake case are the `code` values of AppError.
export default {
  unexpected: 'That did not work. Check that the phone has free storage, then try again.',
  storageFull: 'The phone’s storage is full, so this was not saved. Free some space and try again.',
  loadFailed: 'This screen could not be loaded.',
  startupFailed: 'Rondalog could not open. Your work is still on this phone.',
  downloadOffline: 'You are offline. Connect to a network to continue.',
  textNotSaved: 'This text is not saved yet.',
  photoUnreadable: 'The file may not be a picture, or the phone’s storage may be full.',

  network_unreachable: 'The server cannot be reached. Check your connection.',
  request_timeout: 'The server took too long to answer.',
  server_unavailable: 'The server is not available right now. Try again in a few minutes.',
  unexpected_response:
    'The network did not reach Rondalog. If this Wi-Fi has a login page, open it first.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_token: 'Your sign-in has expired.',
  too_many_codes: 'Too many codes were requested. Use the latest one, or wait 10 minutes.',
  too_many_attempts: 'Too many wrong codes were entered for this address. Try again tomorrow.',
  too_many_requests: 'The server is busy. Try again in a minute.',
  sync_refusal: 'Some of your changes were not accepted. They are still on this phone.',
  sync_conflict: 'Some of your changes were not kept, because of a change on another phone.',
  discard_signed: 'This finding is in a signed report, so it cannot be discarded.',
  discard_blocked: 'Work that is not sent yet uses this site or zone, so it cannot be discarded.',
  not_found: 'It was deleted, or you no longer have access to it.',
  photo_not_uploaded: 'Photos arrive once the phone that took them has uploaded them.',

  draft_completed: 'This inspection was completed on another phone.',
  draft_deleted: 'This draft was deleted on another phone.',
  draft_incomplete: 'This draft is still downloading. It opens when the sync has finished.',
  inspection_missing: 'This inspection is no longer on this phone.',

  duplicate_member: '{{name}} already has this address.',
  duplicate_inactive_member:
    '{{name}} has this address and is deactivated. Reactivate them on Team.',
  duplicate_email: 'This address already has a Rondalog account, in this team or another.',
  invalid_file:
    'That picture could not be used. Choose a PNG or JPEG, and check that the phone has free storage.',
  last_supervisor: 'The team needs one active supervisor. Make someone else a supervisor first.',

  passkey_cancelled: 'The passkey prompt was cancelled.',
  passkey_missing:
    'This phone has no Rondalog passkey. Sign in with a code, then add one on Account.',
  passkey_duplicate: 'This phone already has a passkey for your account.',
  passkey_unavailable:
    'To use passkeys, set up a screen lock and a password manager on this phone.',
  passkey_failed:
    'The phone could not complete the passkey prompt. Try again; emailed codes still work.',
  passkey_limit: 'You have as many passkeys as are allowed. Remove one to add another.',
  invalid_challenge: 'The passkey prompt was open for too long. Try again.',
  invalid_credential: 'The server could not verify this passkey. Emailed codes still work.',
  unknown_passkey: 'This passkey no longer works. Sign in with a code, or ask your supervisor.',

  app_outdated: 'It was saved by a newer version of Rondalog. Update the app to continue.',
  duplicate_name: '“{{name}}” already exists. Choose another name.',
  duplicate_archived_name: '“{{name}}” is archived. Restore it on Sites, or choose another name.',
  location_referenced: 'Inspections or findings use this, so it cannot be deleted.',
  supervisor_required: 'Only a supervisor can do this.',
  template_item_limit: 'A template can have {{limit, number}} items. Delete one to add another.',
  export_offline: 'You are offline. Connect to a network to export a template.',
  location_deleted: 'This site or zone was deleted on another phone.',
  inspection_locked: 'This inspection is completed or deleted, so it cannot be changed.',
  review_outdated: 'The inspection changed while you were signing. Check it and sign again.',
  signature_missing: 'Sign in the box to complete.',
  representative_pending: 'Get the representative’s signature, or remove them above.',
  finding_limit: 'An inspection can have {{limit}} findings. Record this one in a new inspection.',
  finding_locked: 'This finding is closed or deleted, so it cannot be changed.',
  transition_blocked: 'The finding or the date has just changed. Check the plan and try again.',
  finding_not_deletable: 'Only an open finding that is not in a signed report can be deleted.',
  owner_photo_limit: '{{limit}} photos is the limit. Remove one to add another.',
  inspection_photo_limit: 'An inspection can have {{limit}} photos. Remove one to add another.',
  photo_signed: 'This photo is in a signed report, so it cannot be changed or removed.',
  original_missing:
    'The marks cannot be changed, because the original photo was removed or has not arrived yet.',
  photos_not_saved_one: 'The photo was not added. {{reason}}',
  photos_not_saved_other: '{{count}} photos were not added. {{reason}}',
  pdf_viewer_missing: 'No app on this phone could open the PDF. Use Share instead.',
};
