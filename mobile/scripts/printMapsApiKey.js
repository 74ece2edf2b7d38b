// Run by Gradle and Xcode. Google's SDKs crash on an empty key, so an unset key prints as "unset".
const { readBuildEnvironment } = require('./buildEnvironment');

process.stdout.write(readBuildEnvironment().mapsApiKey || 'unset');
