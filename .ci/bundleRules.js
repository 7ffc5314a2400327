// What a release bundle may contain.

const ENTRY_FILE = '/mobile/index.js';
const ALLOWED_DIRECTORY_PATTERN = /^\/(common|mobile|node_modules)\//;

/**
 * `sources` is the list in a source map: paths from the repository's root, with a leading slash,
 * and the names of Metro's generated modules. Returns one message per problem.
 */
function findBundleProblems(sources) {
  const files = new Set(sources.filter((source) => source.startsWith('/')));
  // Paths in any other form would pass the rules below unexamined.
  if (!files.has(ENTRY_FILE)) return [`${ENTRY_FILE} is not among the sources`];

  return [...files].flatMap((file) => {
    if (!ALLOWED_DIRECTORY_PATTERN.test(file)) return `${file} is not part of the release app`;
    const hasSecondBuild = file.endsWith('.cjs') && files.has(file.replace(/\.cjs$/, '.js'));
    return hasSecondBuild ? `${file} is bundled both as CommonJS and as an ES module` : [];
  });
}

module.exports = { findBundleProblems };
