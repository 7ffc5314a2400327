// An HTTP client for the API that acts as one install.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');

const { formatUtcDate } = require('@aftersip/common/time');

const MENU_TEXT = [
  'Beer',
  'Harbor IPA 6.50',
  'Midnight Stout 7.00',
  'Meadow Pilsner 5.00',
  'Orchard Saison 6.00',
].join('\n');

function buildFormData(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) form.set(name, new Blob([value]), 'photo.jpg');
    else if (value !== undefined) form.set(name, value);
  }
  return form;
}

/** Each call resolves with `{ status, headers, body }`. Its `fields` override valid defaults. */
function createApiClient(baseUrl, { installId = randomUUID(), getNow = () => new Date() } = {}) {
  const addLocalDate = (fields) => ({ localDate: formatUtcDate(getNow()), ...fields });

  async function sendRequest(path, { headers, ...options } = {}) {
    const response = await fetch(baseUrl + path, {
      ...options,
      headers: { ...(installId && { 'X-Install-Id': installId }), ...headers },
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  function postForm(path, fields, options) {
    const body = buildFormData(addLocalDate(fields));
    return sendRequest(path, { method: 'POST', body, ...options });
  }

  function postJson(path, value) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(value) });
  }

  function postPick(fields = {}, options = {}) {
    const menuText = fields.photo ? undefined : MENU_TEXT;
    return postForm('/pick', { mode: 'solid', context: '[]', menuText, ...fields }, options);
  }

  function getEntitlement(fields) {
    return sendRequest(`/entitlement?${new URLSearchParams(addLocalDate(fields))}`);
  }

  return {
    installId,
    sendRequest,
    postPick,
    getEntitlement,
    postScan: (fields, options) => postForm('/scan', fields, options),
    postPurchase: (fields) => postJson('/entitlement', addLocalDate(fields)),
    postEvents: (fields) =>
      postJson('/events', { platform: 'ios', appVersion: '1.0.0', ...fields }),
    getAllowance: async () => (await getEntitlement()).body.allowance,
    isPremium: async () => (await getEntitlement()).body.premium,
  };
}

/** Asserts that `response` is the API's refusal with this `status` and `code`. */
function assertRefusal(response, status, code, messagePattern = /./) {
  assert.deepEqual({ status: response.status, code: response.body.error?.code }, { status, code });
  assert.deepEqual(Object.keys(response.body.error), ['code', 'message']);
  assert.match(response.body.error.message, messagePattern);
}

/** Returns the number of `responses` with each HTTP status. */
function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

module.exports = { MENU_TEXT, assertRefusal, buildFormData, countStatuses, createApiClient };
