// CommonJS, because babel.config.js loads this file at build time.

/** @param {string | undefined} apiBaseUrl */
function assertReleaseApiBaseUrl(apiBaseUrl) {
  if (!apiBaseUrl) {
    throw new Error('A release build needs API_BASE_URL. Set it in the environment or in .env.');
  }
  if (!/^https:\/\/[^\s@?#]+$/.test(apiBaseUrl) || !URL.canParse(apiBaseUrl)) {
    throw new Error(
      'API_BASE_URL must be an https URL without credentials, query or fragment in a release build.',
    );
  }
}

module.exports = {assertReleaseApiBaseUrl};
