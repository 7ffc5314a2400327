// Splits long work into batches, between which the UI can render and respond.

const BATCH_SIZE = 500;

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` with consecutive slices of `items`, and `onProgress` with a fraction. */
export async function forEachBatch(items, processBatch, onProgress) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    processBatch(batch);
    onProgress?.((start + batch.length) / items.length);
    await yieldToEventLoop();
  }
}

export async function mapInBatches(items, convertItem, onProgress) {
  const results = [];
  await forEachBatch(items, (batch) => results.push(...batch.map(convertItem)), onProgress);
  return results;
}
