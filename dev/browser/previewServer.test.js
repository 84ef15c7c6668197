import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';
import express from 'express';
import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { startPreviewServer } from './previewServer.js';

const EXPO_ORIGIN = 'http://localhost:8081';

let apiServer;
let previewServer;
let client;

/** Starts an API that returns the body sent to /photos, and describes any other request. */
async function startEchoServer() {
  const server = express()
    .post('/photos', express.raw({ type: '*/*', limit: '10mb' }), (request, response) => {
      response.type('jpeg').send(request.body);
    })
    .use(express.json(), ({ method, url, headers, body }, response) => {
      response.status(201).json({ method, url, authorization: headers.authorization, body });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

function postHtml(html, query = { width: 595, height: 842 }) {
  return client.post('/print').query(query).type('text/html').send(html);
}

beforeEach(async () => {
  apiServer = await startEchoServer();
  const apiUrl = `http://127.0.0.1:${apiServer.address().port}`;
  previewServer = await startPreviewServer({ port: 0, apiUrl });
  client = supertest(previewServer.url);
});

afterEach(async () => {
  await previewServer.close();
  apiServer.close();
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test('rejects if its port is in use', async () => {
  const options = { port: apiServer.address().port, apiUrl: previewServer.url };

  await expect(startPreviewServer(options)).rejects.toThrow('EADDRINUSE');
});

describe('/api', () => {
  test('forwards the request and the reply', async () => {
    const response = await client
      .post('/api/sync?since=5')
      .set('Authorization', 'Bearer token')
      .send({ name: 'Łódź' });

    expect(response).toMatchObject({
      status: 201,
      body: {
        method: 'POST',
        url: '/sync?since=5',
        authorization: 'Bearer token',
        body: { name: 'Łódź' },
      },
    });
  });

  test('forwards a multipart upload and a binary reply unchanged', async () => {
    const bytes = randomBytes(3_000_000);

    const { body } = await client.post('/api/photos').attach('file', bytes, 'photo.jpg');

    expect(body.includes(bytes)).toBe(true);
  });

  test('allows a localhost page to send a bearer token', async () => {
    const { headers } = await client.options('/api/sync').set({
      Origin: EXPO_ORIGIN,
      'Access-Control-Request-Method': 'GET',
      'Access-Control-Request-Headers': 'authorization',
    });

    expect(headers).toMatchObject({
      'access-control-allow-origin': EXPO_ORIGIN,
      'access-control-allow-headers': 'authorization',
    });
  });

  test('allows a localhost page to read the reply', async () => {
    const { headers } = await client.get('/api/sync').set('Origin', EXPO_ORIGIN);

    expect(headers['access-control-allow-origin']).toBe(EXPO_ORIGIN);
  });

  test.each([{ Origin: 'http://localhost.example.com' }, { Host: 'example.com' }])(
    'refuses a request with the header %j',
    async (headers) => {
      const { status } = await client.get('/api/sync').set(headers);

      expect(status).toBe(403);
    },
  );

  test('replies 502 if the API is unreachable', async () => {
    apiServer.close();

    const { status } = await client.get('/api/health');

    expect(status).toBe(502);
  });
});

describe('/print', () => {
  test('replies with a PDF', async () => {
    const { type, body } = await postHtml('<p>Report</p>');

    expect(type).toBe('application/pdf');
    expect(body.toString('latin1')).toMatch(/^%PDF-/);
  });

  test('refuses HTML over the limit of Android', async () => {
    const { status, text } = await postHtml('a'.repeat(MAX_REPORT_HTML_BYTES + 1));

    expect(status).toBe(413);
    expect(text).toContain(`${MAX_REPORT_HTML_BYTES} bytes`);
  });

  test('refuses a request without a paper size', async () => {
    const { status } = await postHtml('<p>Report</p>', {});

    expect(status).toBe(400);
  });

  describe('if Chromium is missing', () => {
    beforeEach(() => {
      vi.spyOn(console, 'error').mockReturnValue();
      vi.stubEnv('CHROMIUM_PATH', '/missing/chromium');
    });

    test('names the setting', async () => {
      const response = await postHtml('<p>Report</p>');

      expect(response).toMatchObject({ status: 500, text: expect.stringMatching('CHROMIUM_PATH') });
    });

    test('prints without a restart once it is installed', async () => {
      await postHtml('<p>Report</p>');
      vi.unstubAllEnvs();

      const { status } = await postHtml('<p>Report</p>');

      expect(status).toBe(200);
    });
  });
});
