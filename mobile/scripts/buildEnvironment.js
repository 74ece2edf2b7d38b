const path = require('node:path');
const dotenv = require('dotenv');

/** Returns the values that Babel inlines: the shell's if not empty, else those of the root .env file. */
function readBuildEnvironment() {
  const fileValues = {};
  dotenv.config({ path: path.join(__dirname, '../../.env'), processEnv: fileValues, quiet: true });
  const readVariable = name => process.env[name] || fileValues[name] || '';
  return {
    apiBaseUrl: readVariable('API_BASE_URL'),
    mapsApiKey: readVariable('GOOGLE_MAPS_API_KEY'),
  };
}

module.exports = { readBuildEnvironment };
