import { findBundleProblems } from '../../.ci/bundleRules';

const RELEASE_SOURCES = [
  '__prelude__',
  '/mobile/index.js',
  '/common/text.js',
  '/node_modules/zod/index.cjs',
];

test('the app, its shared code and its libraries may be bundled', () => {
  expect(findBundleProblems(RELEASE_SOURCES)).toEqual([]);
});

test.each(['/dev/standIns/billingSwitch.js', '/test/support/fakeApi.js', '/server/config.js'])(
  '%s may not be bundled',
  (file) => {
    expect(findBundleProblems([...RELEASE_SOURCES, file])).toEqual([expect.stringContaining(file)]);
  },
);

test('a library may not be bundled in two builds', () => {
  expect(findBundleProblems([...RELEASE_SOURCES, '/node_modules/zod/index.js'])).toHaveLength(1);
});

test('paths in an unknown form do not pass', () => {
  expect(findBundleProblems(['index.js', '../dev/index.js'])).toHaveLength(1);
});
