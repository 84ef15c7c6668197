const EDIT = { icon: 'create-outline', tone: 'neutral' };
const DELETION = { icon: 'trash-outline', tone: 'danger' };

/** The icon and tone of each type of history entry. */
export const ENTRY_APPEARANCES = {
  inspectionStarted: { icon: 'play', tone: 'primary' },
  inspectionChanged: EDIT,
  inspectionSigned: { icon: 'lock-closed', tone: 'success' },
  secondCompletion: { icon: 'copy-outline', tone: 'warning' },
  draftDeleted: DELETION,
  answerChosen: { icon: 'list', tone: 'primary' },
  answerChanged: { icon: 'swap-horizontal', tone: 'warning' },
  answerCleared: { icon: 'backspace-outline', tone: 'warning' },
  answerLinked: { icon: 'link', tone: 'primary' },
  answerUnlinked: { icon: 'unlink', tone: 'warning' },
  commentChanged: { icon: 'chatbox-outline', tone: 'neutral' },
  findingRecorded: { icon: 'warning', tone: 'severe' },
  findingChanged: EDIT,
  findingStarted: { icon: 'play', tone: 'primary' },
  findingDone: { icon: 'checkmark', tone: 'success' },
  findingSeenOpen: { icon: 'eye-outline', tone: 'warning' },
  findingReopened: { icon: 'arrow-undo', tone: 'warning' },
  findingClosed: { icon: 'lock-closed', tone: 'success' },
  findingDeleted: DELETION,
  planCreated: { icon: 'clipboard-outline', tone: 'primary' },
  planChanged: EDIT,
  dueDateMoved: { icon: 'calendar-outline', tone: 'warning' },
  photosAdded: { icon: 'camera', tone: 'primary' },
  photosRemoved: DELETION,
  photosMarked: { icon: 'brush', tone: 'primary' },
  marksRemoved: EDIT,
  refusal: { icon: 'close-circle-outline', tone: 'danger' },
  otherChange: EDIT,
};
