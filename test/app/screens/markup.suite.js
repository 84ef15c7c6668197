import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { addFinding, addPhotos, answerItems, getAnswerOwner, markPhoto } from '../../scenarios.js';
import { launchActionPlan } from '../support/actionPlans.js';
import {
  chooseOption,
  goBackWithSystemControl,
  pressButton,
  pressControl,
  sendStroke,
} from '../support/actions.js';
import { listPhotoFileUris } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import { createPhoneWithDraft } from '../support/phone.js';
import {
  getButton,
  getImageUri,
  getTitle,
  listAncestors,
  listThumbnailUris,
} from '../support/queries.js';
import { syncPhones } from '../support/sync.js';

const PHOTO_LABEL = 'Photo 1 of 1';
const STROKE = [
  [50, 50],
  [200, 150],
];

let phone;
let owner;
let originalUri;

beforeEach(async () => {
  phone = await createPhoneWithDraft();
  owner = getAnswerOwner(phone.draft);
  await addPhotos(phone.context, owner);
  [originalUri] = listPhotoFileUris(phone);
});

function getCapturedView() {
  return screen.getByTestId('fullResolutionCopy', { includeHiddenElements: true });
}

/** Returns the path data of each mark that Save would capture. A mark's outline repeats it. */
function listMarkPaths() {
  const paths = getCapturedView().findAllByType('RNSVGPath');
  return [...new Set(paths.map((path) => path.props.d))];
}

function getViewedUri() {
  return getImageUri(screen.getByLabelText(PHOTO_LABEL));
}

async function launchEditor() {
  await launchRunner(phone);
  await pressButton(PHOTO_LABEL);
  await openEditor();
}

async function openEditor() {
  await pressButton('Mark up');
  const ancestors = listAncestors(screen.getByLabelText('Photo to draw on'));
  const canvas = ancestors.find(({ props }) => props.onLayout);
  const layout = { width: 320, height: 400 };
  await runUntilIdle(() => fireEvent(canvas, 'layout', { nativeEvent: { layout } }));
}

function displayCapturedImage() {
  const [image] = getCapturedView().findAll(({ props }) => props.source !== undefined);
  return runUntilIdle(() => image.props.onDisplay());
}

function drawMark(stroke = STROKE) {
  return runUntilIdle(() => sendStroke(stroke, 'markupCanvas'));
}

test('cannot save until the image to capture is displayed', async () => {
  await launchEditor();

  await drawMark();

  expect(getButton('Save')).toBeDisabled();
});

test('returns to its own photo when an earlier screen is a viewer too', async () => {
  await addFinding(phone.context, phone.draft, { photoCount: 1 });
  await syncPhones(phone);
  await answerItems(phone.context, phone.draft);
  phone.server.switches.refusing = true;
  await launchActionPlan(phone);
  await pressButton(PHOTO_LABEL);
  await pressButton('Review');
  await pressButton('Open');
  await pressButton(PHOTO_LABEL);
  const unmarkedUris = listPhotoFileUris(phone);
  await openEditor();
  await displayCapturedImage();
  await drawMark();

  await pressButton('Save');

  expect(unmarkedUris).not.toContain(getViewedUri());
});

describe('the editor', () => {
  beforeEach(async () => {
    await launchEditor();
    await displayCapturedImage();
  });

  test('captures a view with one device pixel per photo pixel', () => {
    expect(getCapturedView()).toHaveStyle({
      width: 64 / PixelRatio.get(),
      height: 48 / PixelRatio.get(),
    });
  });

  test('shows the saved copy in the viewer and in the list', async () => {
    await drawMark();

    await pressButton('Save');

    const copyUri = listPhotoFileUris(phone).find((uri) => uri !== originalUri);
    expect(getViewedUri()).toBe(copyUri);
    await pressButton('Close');
    expect(listThumbnailUris()).toEqual([copyUri]);
  });

  test('undoes only the latest mark', async () => {
    await chooseOption('Freehand');
    await drawMark();
    await chooseOption('Circle');
    await drawMark();

    await pressButton('Undo');

    expect(listMarkPaths()).toEqual(['M10 10L10 10 40 30']);
  });

  test('draws nothing for a tap', async () => {
    await drawMark([[50, 50]]);

    expect(getButton('Save')).toBeDisabled();
  });

  test('asks before the system Back discards marks', async () => {
    await drawMark();

    await goBackWithSystemControl();

    expect(getTitle()).toBe('Leave without saving?');
  });

  test('keeps the marks for another attempt if the disk is full', async () => {
    await drawMark();
    phone.services.disk.isFull = true;
    await pressButton('Save');
    phone.services.disk.isFull = false;

    await pressButton('Save');

    expect(listPhotoFileUris(phone)).toHaveLength(2);
  });
});

describe('the viewer of a marked photo', () => {
  beforeEach(async () => {
    await markPhoto(phone.context, owner);
    await launchRunner(phone);
    await pressButton(PHOTO_LABEL);
  });

  test('switches to the original', async () => {
    await pressControl('switch', 'Original');

    expect(getViewedUri()).toBe(originalUri);
  });

  test('removes the marks', async () => {
    await pressButton('Remove marks');
    await pressButton('Remove');

    expect(listPhotoFileUris(phone)).toEqual([getViewedUri()]);
  });
});
