const { z } = require('zod');

const DEVELOPMENT_API_PORT = 3000;

/** The address at which an Android emulator reaches its host's loopback interface. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** The API address to compile into a bundle. A debug bundle defaults to `npm run dev`. */
function resolveApiUrl({ configuredUrl, isRelease, platform }) {
  if (!isRelease && !configuredUrl) {
    const host = platform === 'android' ? ANDROID_EMULATOR_HOST : 'localhost';
    return `http://${host}:${DEVELOPMENT_API_PORT}`;
  }
  const protocol = isRelease ? /^https$/ : /^https?$/;
  const result = z
    .url({ protocol })
    .regex(/^\w+:\/\/[^@?#]+$/)
    .safeParse(configuredUrl);
  if (result.success) return result.data;
  throw new Error(
    `API_URL must be an ${isRelease ? 'https' : 'http or https'} URL without credentials, ` +
      'query or fragment, such as https://api.example.gov',
  );
}

module.exports = { resolveApiUrl };
