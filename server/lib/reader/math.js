// Small numeric helpers shared by the reader's stages.

const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

const meanBy = (items, getValue) => sumBy(items, getValue) / items.length;

module.exports = { clamp, meanBy, sumBy };
