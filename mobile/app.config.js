// The Expo configuration of a release build, which needs the API's address.
const baseConfig = require('./base.config');

module.exports = () => {
  const apiUrl = process.env.API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be the server's https:// address; received "${apiUrl}"`);
  }
  return { ...baseConfig, extra: { ...baseConfig.extra, apiUrl } };
};
