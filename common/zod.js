// The app takes zod from here. This workspace requires its CommonJS build, and a direct import
// would add its ES build to the phone bundles as well.
const { z } = require('zod');

module.exports = { z };
