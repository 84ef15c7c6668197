import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharing } from './sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_URI = 'file:///documents/reports/Almac%C3%A9n-2027-01-07.pdf';
const SHARE_OPTIONS = { mimeType: 'application/pdf', title: 'Share report' };

beforeEach(() => shareAsync.mockReset().mockResolvedValue(null));
afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  test('opens the share sheet with the MIME type and title', async () => {
    await createSharing().shareFile(PDF_URI, SHARE_OPTIONS);

    const expectedOptions = { mimeType: 'application/pdf', dialogTitle: 'Share report' };
    expect(shareAsync).toHaveBeenCalledWith(PDF_URI, expectedOptions);
  });

  test('opens one sheet for overlapping calls', async () => {
    const { shareFile } = createSharing();

    await Promise.all([shareFile(PDF_URI, SHARE_OPTIONS), shareFile(PDF_URI, SHARE_OPTIONS)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('opens another sheet after the first has closed', async () => {
    const { shareFile } = createSharing();
    await shareFile(PDF_URI, SHARE_OPTIONS);

    await shareFile(PDF_URI, SHARE_OPTIONS);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('can be retried after a failure', async () => {
    const { shareFile } = createSharing();
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
    await expect(shareFile(PDF_URI, SHARE_OPTIONS)).rejects.toThrow('Failed to share');

    await expect(shareFile(PDF_URI, SHARE_OPTIONS)).resolves.toBeUndefined();
  });
});

describe('openFile', () => {
  test('previews the file with an explicit MIME type', async () => {
    const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

    await createSharing().openFile(PDF_URI);

    expect(preview.mock.contexts[0].uri).toBe(PDF_URI);
    expect(preview).toHaveBeenCalledWith({ mimeType: 'application/pdf' });
  });

  test('rejects if the phone has no viewer', async () => {
    jest.spyOn(File.prototype, 'preview').mockRejectedValue(new Error('No app can preview it'));

    await expect(createSharing().openFile(PDF_URI)).rejects.toThrow('No app');
  });
});
