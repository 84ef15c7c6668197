import axios from 'axios';

import { AppError } from '../errors.js';

/**
 * As sendRequest, for a GET whose body native code writes to the new `filePath`. An error's body is
 * not available, so the codes are 'invalid_token', 'server_unavailable' and 'download_interrupted'.
 */
export async function downloadToFile(
  { apiUrl, downloader },
  { url, params, filePath, ...options },
) {
  const { status } = await downloader
    .downloadFile(filePath, { url: axios.getUri({ baseURL: apiUrl, url, params }), ...options })
    .catch((error) => {
      throw new AppError('download_interrupted', `GET ${url} did not complete`, { cause: error });
    });
  if (status !== 200) {
    const code = status === 401 ? 'invalid_token' : 'server_unavailable';
    throw new AppError(code, `GET ${url} returned status ${status}`);
  }
}
