// Run by Gradle and Xcode. A release build blocks cleartext, so it could never reach an http server.
const { readBuildEnvironment } = require('./buildEnvironment');

const { apiBaseUrl } = readBuildEnvironment();
if (!apiBaseUrl.startsWith('https://')) {
  console.error(`error: A release build requires an https URL: API_BASE_URL=${apiBaseUrl}`);
  process.exitCode = 1;
}
