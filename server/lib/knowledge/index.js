// What the server knows about drinks. The facts are in data/; see docs/ranking.md.
const { describeDrink } = require('./describeDrink');
const { removeAgeUnit } = require('./findAge');
const { identifyDrink } = require('./identifyDrink');
const { findTerms } = require('./terms');

module.exports = { describeDrink, findTerms, identifyDrink, removeAgeUnit };
