import { renderNotFoundPage } from '@rondalog/domain/report/verificationPage.js';

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
};

const NOT_FOUND_PAGE = renderNotFoundPage();

// Below /verify: a UUID and a SHA-256.
const LINK_PATH_PATTERN = /^\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\/[\da-f]{64}\/?$/i;

/** Sends the HTML `page`, or the 404 page if it is null. */
export function sendPage(response, page) {
  response
    .status(page === null ? 404 : 200)
    .set(PAGE_HEADERS)
    .send(page ?? NOT_FOUND_PAGE);
}

/**
 * Express middleware for /verify. The router would answer a truncated link, or one with an invalid
 * percent-encoding, in JSON.
 */
export function refuseMalformedLink(request, response, next) {
  if (LINK_PATH_PATTERN.test(request.path)) {
    next();
  } else {
    sendPage(response, null);
  }
}
