const { getDefaultConfig } = require('expo/metro-config');

/** Stops the build, instead of shipping an app that cannot reach its server. */
function validateServerUrl(serverUrl = '') {
  // Both platforms block cleartext HTTP in a release build.
  const protocols = process.env.NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(serverUrl);
  if (url?.origin === serverUrl && protocols.includes(url.protocol)) return;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL is "${serverUrl}". Set it to the server's origin, with the protocol ` +
      `${protocols.join(' or ')} and no trailing slash, such as https://hivelog.example.org. See docs/phone.md.`,
  );
}

validateServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

const config = getDefaultConfig(__dirname);

// The settings are inlined into cached modules, so a change of settings must invalidate the cache.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

module.exports = config;
