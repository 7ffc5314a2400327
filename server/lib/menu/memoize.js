// Caches the analysis of a text, which several stages ask for in turn.

// Enough for the texts of one menu. The cache is emptied when it is full.
const MAX_CACHE_SIZE = 1000;

/** Returns `analyzeText` with its results cached by text. Callers must not mutate a result. */
function memoizeByText(analyzeText) {
  const cache = new Map();
  return (text) => {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(text)) cache.set(text, analyzeText(text));
    return cache.get(text);
  };
}

module.exports = { memoizeByText };
