import axios from 'axios';

export const uploader = {
  /** A missing file fails as a network error, and a null in `fields` is sent as "null". */
  uploadFile(axiosConfig, { fields, file: { uri, name, type } }) {
    const data = new FormData();
    for (const [fieldName, value] of Object.entries(fields)) {
      data.append(fieldName, value);
    }
    // Last, so that the server can check the fields before it reads the file. Native code reads
    // `uri`, and Android refuses a part without `type`.
    data.append('file', { uri, name, type });
    return axios.request({ ...axiosConfig, data });
  },
};
