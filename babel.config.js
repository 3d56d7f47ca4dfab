const fs = require('node:fs');
const path = require('node:path');
const {assertReleaseApiBaseUrl} = require('./src/platform/native/releaseApiBaseUrl');

const DOTENV_PATH = path.join(__dirname, '.env');
const PHONE_ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = api => {
  if (api.env('production')) {
    // react-native-dotenv prefers process.env to its files, so it inlines the value checked here.
    if (fs.existsSync(DOTENV_PATH)) {
      process.loadEnvFile(DOTENV_PATH);
    }
    assertReleaseApiBaseUrl(process.env.API_BASE_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the React Native preset does not transform.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        // The plugin also inlines `process.env` reads, so it must see no other file.
        test: filePath => filePath === PHONE_ENTRY_PATH,
        plugins: [
          [
            'module:react-native-dotenv',
            {path: DOTENV_PATH, allowlist: ['API_BASE_URL'], quiet: true},
          ],
        ],
      },
    ],
  };
};
