// Multipart uploads through node:http, which unlike fetch can pause a body or reuse an encoded one.
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');

const { buildFormData } = require('./apiClient');

async function encodeForm(fields, { isChunked = false } = {}) {
  const response = new Response(buildFormData(fields));
  const body = Buffer.from(await response.arrayBuffer());
  const contentType = response.headers.get('Content-Type');
  const framing = isChunked
    ? { 'Transfer-Encoding': 'chunked' }
    : { 'Content-Length': body.length };
  return { body, headers: { ...framing, 'Content-Type': contentType } };
}

function openRequest(url, headers) {
  return http.request(url, {
    method: 'POST',
    headers: { 'X-Install-Id': randomUUID(), ...headers },
  });
}

async function sendBody(request, body) {
  const [[response]] = await Promise.all([
    once(request, 'response'),
    once(request.end(body), 'finish'),
  ]);
  return { status: response.statusCode, body: await json(response) };
}

/** Posts the result of `encodeForm` from a new install. Rejects unless the whole body is sent. */
function postEncodedForm(url, { headers, body }) {
  return sendBody(openRequest(url, headers), body);
}

/** Resolves once the server has the headers. `finish` sends the body; `abort` disconnects. */
async function startPartialUpload(url, fields, encodingOptions) {
  const { headers, body } = await encodeForm(fields, encodingOptions);
  const request = openRequest(url, { ...headers, Expect: '100-continue' });
  await once(request, 'continue');
  return { finish: () => sendBody(request, body), abort: () => once(request.destroy(), 'error') };
}

module.exports = { encodeForm, postEncodedForm, startPartialUpload };
