import { describeSuites } from '../support/suites.js';

describeSuites(__dirname);
