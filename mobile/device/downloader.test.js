import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { downloader } from './downloader.js';
import { fileStorage } from './fileStorage.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const PATH = 'exports/pack.zip';

function downloadWith(downloadFileAsync, onProgress = () => {}) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(downloadFileAsync);
  return downloader.downloadFile(PATH, { url: 'https://api.test/pack', headers: {}, onProgress });
}

async function failAfterFirstBytes(_url, file) {
  file.writeSync('partial');
  throw new Error('unexpected end of stream');
}

afterEach(() => {
  jest.clearAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('reports the number of bytes written', async () => {
  const onProgress = jest.fn();

  await downloadWith(
    async (_url, _file, options) => options.onProgress({ bytesWritten: 7, totalBytes: -1 }),
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[7]]);
});

test.each(['response has status: 401', 'response has status 401'])(
  'reads the status from "%s"',
  async (reason) => {
    const error = new Error(`Unable to download a file: ${reason}`);

    expect(await downloadWith(() => Promise.reject(error))).toEqual({ status: 401 });
  },
);

test('deletes the partial file that Android leaves', async () => {
  await expect(downloadWith(failAfterFirstBytes)).rejects.toThrow('end of stream');

  expect(await fileStorage.hasFile(PATH)).toBe(false);
});

test('lets the screen lock again after a failure', async () => {
  await expect(downloadWith(failAfterFirstBytes)).rejects.toThrow();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
