// Text lengths are in Unicode code points.
export const MAX_NAME_LENGTH = 80;
export const MAX_ITEM_TEXT_LENGTH = 300;
export const MAX_COMMENT_LENGTH = 500;
export const MIN_DESCRIPTION_LENGTH = 5;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_IMMEDIATE_ACTION_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;

export const MAX_ITEMS_PER_TEMPLATE = 1000;
export const MAX_FINDINGS_PER_INSPECTION = 200;
export const MAX_PHOTOS_PER_INSPECTION = 300;
export const MAX_PHOTOS_PER_OWNER = 10;

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
// At least 240 dpi at the widest that a logo is printed.
export const MAX_LOGO_EDGE_PIXELS = 600;

export const MAX_RECORDS_PER_REQUEST = 500;
export const MAX_RECORDS_PER_PAGE = 2000;
export const MAX_PAGE_BYTES = 1_000_000;
export const MAX_JSON_REQUEST_BYTES = 5_000_000;
export const MAX_UPLOAD_BYTES = {
  photo: 10_000_000,
  signature: 1_000_000,
  report: 100_000_000,
  logo: 3_000_000,
};

// Android drops larger HTML without an error, both in printing and in a WebView.
export const MAX_REPORT_HTML_BYTES = 12_000_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
