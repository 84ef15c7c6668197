import axios from 'axios';

import { createUploadForm } from '../uploadForm.js';
import { readBlob } from './blobs.js';

export const uploader = {
  async uploadFile(axiosConfig, { fields, file: { uri, name, type } }) {
    const data = createUploadForm(fields, { content: await readBlob(uri), name, type });
    return axios.request({ ...axiosConfig, data });
  },
};
