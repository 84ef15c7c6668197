import { afterAll } from 'vitest';

import { disposeTestServices } from './fakes/services.js';

afterAll(disposeTestServices);
