// Ranks a menu for one user and gives a reason for every item; see docs/ranking.md.
const {
  addLoggedProducer,
  findLoggedDrink,
  findNewCollection,
  findNewStyle,
} = require('./history');
const { orderCandidates } = require('./order');
const { buildProfile } = require('./profile');
const { explainCandidate, explainLeadingCandidate } = require('./reasons');

function buildCandidate(source, history, mode) {
  const item = addLoggedProducer(buildProfile(source), history);
  const candidate = {
    item,
    loggedDrink: findLoggedDrink(item, history),
    newCollection: findNewCollection(item, history),
    newStyle: findNewStyle(item, history),
  };
  return { ...candidate, reason: explainCandidate(candidate, history, mode) };
}

function formatPick(item, reason) {
  const {
    name,
    collection,
    producer = null,
    style = null,
    origin = null,
    abv = null,
    price = null,
  } = item.source;
  return { name, producer, collection, style, origin, abv, price, reason };
}

/** Returns every one of `items` as a pick, best first. `mode` is 'solid' or 'new'. */
function rankMenu({ items, context, mode }) {
  const history = context.map(buildProfile);
  const candidates = items.map((item) => buildCandidate(item, history, mode));
  return orderCandidates(candidates, history, mode).map((candidate, index) => {
    const reason =
      index === 0 ? explainLeadingCandidate(candidate, history, mode) : candidate.reason;
    return formatPick(candidate.item, reason);
  });
}

module.exports = { rankMenu };
