import { formatPhotoOrigin } from '../photos.js';
import { html } from './html.js';

// The minimum limits the height of a short row; the maximum fits three landscape or five portrait
// photos.
const MIN_ROW_ASPECT_RATIO = 3;
const MAX_ROW_ASPECT_RATIO = 4.2;
// A photo outside this range is letterboxed, so that every caption has room.
const MIN_FRAME_ASPECT_RATIO = 3 / 4;
const MAX_FRAME_ASPECT_RATIO = 16 / 9;

// Escaped text contains no quotation mark, so only an attribute can match.
const PHOTO_PLACEHOLDER_PATTERN = /(src="data:image\/jpeg;base64,)([^"]+)/g;

function getFrameAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height, MIN_FRAME_ASPECT_RATIO), MAX_FRAME_ASPECT_RATIO);
}

function getRowAspectRatio(row) {
  return row.reduce((sum, photo) => sum + getFrameAspectRatio(photo), 0);
}

function splitIntoRows(photos) {
  const rows = [];
  for (const photo of photos) {
    const lastRow = rows.at(-1);
    if (lastRow && getRowAspectRatio([...lastRow, photo]) <= MAX_ROW_ASPECT_RATIO) {
      lastRow.push(photo);
    } else {
      rows.push([photo]);
    }
  }
  return rows;
}

function renderPhotoOrigin({ t, formatTime }, photo) {
  const caption = formatPhotoOrigin(t, photo, formatTime);
  if (photo.takenAt === null) {
    return caption;
  }
  // The time has a box of its own, so that a narrow caption does not wrap at a date's hyphen.
  const time = formatTime(photo.takenAt);
  const [prefix, suffix] = caption.split(time);
  return html`${prefix}<span class="photo-time">${time}</span>${suffix}`;
}

function renderMarkupNote({ t }, photo) {
  return photo.original ? html` <i class="photo-note">${t('markup.markedUp')}</i>` : '';
}

/**
 * Returns `photos`, each with a `label` that starts with `ownerLabel`, because a row can be on a
 * later page than its item or finding.
 */
export function labelPhotos({ t }, photos, ownerLabel) {
  return photos.map((photo, index) => ({
    ...photo,
    label: t('pdf.photoNumber', {
      owner: ownerLabel,
      photoNumber: index + 1,
      photoCount: photos.length,
    }),
  }));
}

/** Returns one block for each row of the `photos` of labelPhotos, all of the same height. */
export function renderLabeledPhotoRows(
  formatter,
  photos,
  minRowAspectRatio = MIN_ROW_ASPECT_RATIO,
) {
  const rows = splitIntoRows(photos);
  const rowAspectRatio = Math.max(minRowAspectRatio, ...rows.map(getRowAspectRatio));

  function renderPhoto(photo) {
    const aspectRatio = getFrameAspectRatio(photo);
    const widthPercent = (aspectRatio / rowAspectRatio) * 100;
    const style = `--width: ${widthPercent.toFixed(2)}%; --aspect-ratio: ${aspectRatio.toFixed(3)}`;
    const caption = html`${renderPhotoOrigin(formatter, photo)}${renderMarkupNote(formatter, photo)}`;
    return html`<figure style="${style}">
      <img src="data:image/jpeg;base64,${photo.id}" alt="${photo.label}" />
      <figcaption><b>${photo.label}</b> ${caption}</figcaption>
    </figure>`;
  }

  return rows.map((row) => html`<div class="photo-row">${row.map(renderPhoto)}</div>`);
}

export function renderPhotoRows(formatter, photos, ownerLabel) {
  return renderLabeledPhotoRows(formatter, labelPhotos(formatter, photos, ownerLabel));
}

/**
 * Returns `layoutHtml` with each image's placeholder, its photo id, replaced by the photo's data.
 * Inserting the data last copies its megabytes once, not once for each level of markup.
 */
export function embedPhotos(layoutHtml, base64ByPhotoId) {
  return layoutHtml.replace(
    PHOTO_PLACEHOLDER_PATTERN,
    (match, prefix, photoId) => prefix + base64ByPhotoId.get(photoId),
  );
}
