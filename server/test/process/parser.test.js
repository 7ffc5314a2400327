// The bound on the parser thread's queue.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createParser } = require('../../lib/parser');
const { MENU_TEXT } = require('../support/apiClient');

test('a task past the queue limit is refused as busy', async (t) => {
  const parser = createParser({ queueLimit: 1 });
  t.after(parser.close);
  await parser.start();
  const runTask = () => parser.parseAndRankMenu({ menuText: MENU_TEXT, context: [], mode: 'new' });
  const acceptedTasks = [runTask(), runTask()];
  await assert.rejects(runTask(), { code: 'busy' });
  await Promise.all(acceptedTasks);
});
