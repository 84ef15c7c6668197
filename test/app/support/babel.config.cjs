// Libraries are compiled only as far as the tests use them, which more than halves the start of a
// run with no cache. Their worklets need no compiling, because Reanimated is mocked.
const LIBRARY_OPTIONS = { lazyImports: () => true, reanimated: false };

module.exports = {
  extends: '../../../babel.config.json',
  overrides: [{ test: /node_modules/, presets: [['babel-preset-expo', LIBRARY_OPTIONS]] }],
};
