export default {
  title: 'Photos',
  usage: '{{photoCount}} of {{limit}}',
  camera: 'Camera',
  gallery: 'Gallery',
  adding: 'Adding photos…',
  cameraDenied: 'Rondalog is not allowed to use the camera. You can allow it in Settings.',
  openSettings: 'Open Settings',
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  removeTitle: 'Remove photo?',
  removeMessage: {
    answer: 'It will be deleted from this inspection.',
    finding: 'It will no longer be part of this finding.',
  },
  removeConfirm: 'Remove',
};
