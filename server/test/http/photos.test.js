// POST /scan and POST /pick with photos and the real reader, and the scan quota.
const assert = require('node:assert/strict');
const { once } = require('node:events');
const { test } = require('node:test');

const { buildNameKey } = require('@aftersip/common/text');
const sharp = require('sharp');

const { assertRefusal, countStatuses } = require('../support/apiClient');
const {
  renderBlankImage,
  renderSampleLabel,
  renderSampleMenu,
} = require('../support/samplePhotos');
const { setUpReader, startTestServer } = require('../support/testServer');

const reader = setUpReader({ processCount: 1, queueLimit: 2 });

async function setUpClient(t) {
  return (await startTestServer(t, { reader })).createClient();
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} label is identified`, async (t) => {
    const client = await setUpClient(t);
    const label = await renderSampleLabel();
    const photo = await sharp(label).toFormat(format).toBuffer();
    const { collection, abv } = (await client.postScan({ photo })).body.drink;
    assert.deepEqual({ collection, abv }, { collection: 'Beer', abv: 6.5 });
  });
}

test('a menu photo gives its drinks', async (t) => {
  const client = await setUpClient(t);
  const { menuItems } = (await client.postPick({ photo: await renderSampleMenu() })).body;
  const nameKeys = menuItems.map((item) => buildNameKey(item.name)).sort();
  assert.deepEqual(nameKeys, ['harboripa', 'meadowpilsner', 'midnightstout']);
});

test('a second scan on one day is refused without reading the photo', async (t) => {
  const client = await setUpClient(t);
  const photo = await renderSampleLabel();
  await client.postScan({ photo });
  const readText = t.mock.method(reader, 'readText');
  const response = await client.postScan({ photo });
  assertRefusal(response, 402, 'quota_used');
  assert.equal(response.body.nextFreeAt, '2030-06-16');
  assert.equal(readText.mock.callCount(), 0);
});

test('the scan day only moves forward', async (t) => {
  const client = await setUpClient(t);
  const photo = await renderSampleLabel();
  const statuses = [];
  for (const localDate of ['2030-06-15', '2030-06-14', '2030-06-16', '2030-06-15']) {
    statuses.push((await client.postScan({ photo, localDate })).status);
  }
  assert.deepEqual(statuses, [200, 402, 200, 402]);
});

test('of 20 simultaneous scans one succeeds and the rest do not fill the queue', async (t) => {
  const client = await setUpClient(t);
  const photo = await renderSampleLabel();
  const responses = await Promise.all(Array.from({ length: 20 }, () => client.postScan({ photo })));
  assert.deepEqual(countStatuses(responses), { 200: 1, 402: 19 });
});

test('a photo without a drink costs nothing', async (t) => {
  const client = await setUpClient(t);
  assertRefusal(await client.postScan({ photo: await renderBlankImage() }), 422, 'no_drink_found');
  assert.equal((await client.getAllowance()).scansLeft, 1);
});

test('a photo without a menu costs nothing', async (t) => {
  const client = await setUpClient(t);
  assertRefusal(await client.postPick({ photo: await renderBlankImage() }), 422, 'no_menu_found');
  assert.equal((await client.getAllowance()).picksLeft, 3);
});

test('a valid header over corrupt pixel data is not_an_image', async (t) => {
  const client = await setUpClient(t);
  const photo = await renderBlankImage({ format: 'png' });
  photo.fill(0xff, photo.indexOf('IDAT') + 'IDAT'.length);
  assertRefusal(await client.postScan({ photo }), 415, 'not_an_image');
});

test('a full reading queue answers busy and costs nothing', async (t) => {
  // Fills the process and its queue in the same tick as the request's own read.
  const reads = [];
  function readText(photo, options) {
    reads.push(...Array.from({ length: 3 }, () => reader.readText(photo, { kind: 'label' })));
    return reader.readText(photo, options);
  }
  const client = (await startTestServer(t, { reader: { readText } })).createClient();
  const response = await client.postScan({ photo: await renderBlankImage() });
  await Promise.all(reads);
  assertRefusal(response, 503, 'busy');
  assert.equal(response.headers.get('Retry-After'), '5');
  assert.equal((await client.getAllowance()).scansLeft, 1);
});

test('a connection that drops as the read finishes costs nothing', async (t) => {
  const connection = new AbortController();
  const readText = t.mock.fn(async (photo, options) => {
    const page = await reader.readText(photo, options);
    connection.abort();
    await once(options.signal, 'abort');
    return page;
  });
  const client = (await startTestServer(t, { reader: { readText } })).createClient();
  const photo = await renderSampleLabel();
  await assert.rejects(client.postScan({ photo }, { signal: connection.signal }));
  await readText.mock.calls[0].result;
  assert.equal((await client.getAllowance()).scansLeft, 1);
});
