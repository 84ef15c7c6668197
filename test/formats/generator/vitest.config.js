// The generator runs under Vitest, which compiles the server and lets it follow a set clock.
import baseConfig from '../../../vitest.config.js';

export default {
  ...baseConfig,
  test: { ...baseConfig.test, include: ['test/formats/generator/main.js'], testTimeout: 300_000 },
};
