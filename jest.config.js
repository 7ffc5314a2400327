// The app's tests: rules and the store on Node, screens and services under both phone presets.
const path = require('node:path');

// Daylight-saving tests need a zone that has it, whatever the machine's own zone is.
process.env.TZ = 'Europe/Berlin';

// Name prefixes of the packages whose React Native build is not CommonJS.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createPhoneProject(platform) {
  const presetFile = require.resolve(`jest-expo/${platform}/jest-preset`, {
    paths: [path.join(__dirname, 'mobile')],
  });
  return {
    displayName: platform,
    preset: path.dirname(presetFile),
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setUp.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{config,i18n,lib,store}/**/*.test.js'],
      transform: {
        '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
