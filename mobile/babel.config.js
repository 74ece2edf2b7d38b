const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      {
        path: path.join(__dirname, '../.env'),
        quiet: true,
        allowlist: ['API_BASE_URL', 'GOOGLE_MAPS_API_KEY'],
      },
    ],
    'react-native-worklets/plugin',
  ],
};
