// The library is loaded on first use: the phone's benchmarks import the fakes under `--jitless`,
// which has no WebAssembly.
exports.createWasmDatabase = function createWasmDatabase(filePath) {
  const { Database } = require('node-sqlite3-wasm');
  return new Database(filePath);
};
