import { get, set } from 'idb-keyval';

/** The options of openFakeApi in a browser. */
export const browserFiles = {
  storage: {
    get: (fileName) => get(`fake-api/${fileName}`),
    set: (fileName, bytes) => set(`fake-api/${fileName}`, bytes),
  },
};
