const process = require('node:process');
const { resolveApiUrl } = require('./scripts/phones/resolveApiUrl.cjs');

module.exports = api => {
  // zod uses `export * as`, which the React Native preset does not transform.
  const plugins = ['@babel/plugin-transform-export-namespace-from'];

  // Jest runs in Node, where the app reads the variable at run time.
  if (!api.env('test')) {
    const apiUrl = resolveApiUrl({
      configuredUrl: api.cache.using(() => process.env.API_URL),
      isRelease: !api.env('development'),
      platform: api.caller(caller => caller?.platform),
    });
    plugins.push(['transform-define', { 'process.env.API_URL': apiUrl }]);
  }

  return { presets: ['module:@react-native/babel-preset'], plugins };
};
