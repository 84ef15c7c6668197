import { once } from 'node:events';

import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';
import cors from 'cors';
import express from 'express';
import { createProxyServer } from 'httpxy';

import { launchChromium, printHtmlToPdf } from './chromium.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function sendText(response, status, text) {
  response.status(status).type('text').send(text);
}

/** Refuses requests from other sites' pages. CORS alone would hide only the response. */
function requireLocalOrigin(request, response, next) {
  const origin = request.get('Origin') ?? `http://${request.get('Host')}`;
  if (LOCAL_ORIGIN_PATTERN.test(origin)) {
    next();
  } else {
    sendText(response, 403, `Origin ${origin} is not localhost.`);
  }
}

/** Returns a handle on a Chromium that starts on first use, and again after a failure or a crash. */
function createLazyBrowser() {
  let pendingBrowser = null;

  async function launchBrowser() {
    try {
      const browser = await launchChromium();
      browser.on('disconnected', () => {
        pendingBrowser = null;
      });
      return browser;
    } catch (error) {
      pendingBrowser = null;
      throw error;
    }
  }

  return {
    getBrowser() {
      pendingBrowser ??= launchBrowser();
      return pendingBrowser;
    },

    async close() {
      const browser = await pendingBrowser;
      await browser?.close();
    },
  };
}

function createApiProxy(apiUrl) {
  const proxy = createProxyServer({ target: apiUrl, changeOrigin: true });
  return (request, response) =>
    proxy.web(request, response).catch((error) => {
      sendText(response, 502, `apiUrl ${apiUrl} is unreachable: ${error.message}`);
    });
}

function createPrintHandler(lazyBrowser) {
  return async (request, response) => {
    const html = request.body;
    const paper = { width: Number(request.query.width), height: Number(request.query.height) };
    if (!html || !(paper.width > 0 && paper.height > 0)) {
      sendText(response, 400, 'Expected a text/html body, and width and height in points.');
      return;
    }
    const browser = await lazyBrowser.getBrowser();
    response.type('pdf').send(await printHtmlToPdf(browser, { html, paper }));
  };
}

function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
  } else if (error.type === 'entity.too.large') {
    sendText(response, 413, `The HTML exceeds the ${error.limit} bytes that Android can print.`);
  } else {
    console.error(`Preview server: ${request.method} ${request.path} failed. ${error.message}`);
    sendText(response, error.status ?? 500, error.message);
  }
}

/**
 * Starts the loopback server behind the browser preview on `port` (0 for any free port). It prints
 * the HTML posted to `/print?width=&height=`. If they are given, it forwards `/api/*` to `apiUrl`
 * and serves the web export in `staticDirectory`.
 */
export async function startPreviewServer({ port, apiUrl, staticDirectory }) {
  const lazyBrowser = createLazyBrowser();
  const app = express();
  app.use(requireLocalOrigin, cors({ origin: true, exposedHeaders: '*' }));
  if (apiUrl) {
    app.use('/api', createApiProxy(apiUrl));
  }
  app.post(
    '/print',
    express.text({ type: 'text/html', limit: MAX_REPORT_HTML_BYTES }),
    createPrintHandler(lazyBrowser),
  );
  if (staticDirectory) {
    app.use(express.static(staticDirectory));
  }
  app.use(handleError);

  const server = app.listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,

    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all([once(server, 'close'), lazyBrowser.close()]);
    },
  };
}
