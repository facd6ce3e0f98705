module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['API_URL'] }],
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, so the lazy games' import() must become require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
