// Preloaded with `node --import`. The server then runs from its source, so `npm run dev` and
// parallel tests neither need a build nor overwrite one another's.
import { register } from 'node:module';

register('./babelHooks.js', import.meta.url);
