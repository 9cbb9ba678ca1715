module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['API_BASE_URL'], allowUndefined: false, quiet: true },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
