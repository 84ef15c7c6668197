import { afterAll } from 'vitest';

import { disposeTestServices } from './fakes/cleanup.js';

afterAll(disposeTestServices);
