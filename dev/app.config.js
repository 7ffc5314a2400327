// The Expo configuration of the development app: the release app's, plus a browser preview.
const baseConfig = require('@aftersip/mobile/base.config');

const DEFAULT_API_PORT = 4000;

const config = JSON.parse(
  JSON.stringify(baseConfig).replaceAll('"./assets/', '"../mobile/assets/'),
);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
  extra: { apiPort: process.env.PORT ?? DEFAULT_API_PORT, sampleDiary: process.env.SAMPLE_DIARY },
};
