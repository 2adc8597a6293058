const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Files that sql.js and tesseract.js fetch at run time. Without local copies, tesseract.js would use a CDN. */
const RUNTIME_FILES = [
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  require.resolve('tesseract.js/dist/worker.min.js'),
  require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
];

for (const file of RUNTIME_FILES) {
  fs.cpSync(file, path.join(__dirname, 'public', 'vendor', path.basename(file)));
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
module.exports = config;
