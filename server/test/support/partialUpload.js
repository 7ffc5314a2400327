// A request that the server has admitted and whose body has not been sent yet.
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const { json } = require('node:stream/consumers');

const { buildFormData } = require('./apiClient');

/** Sends the headers of a multipart POST. `finish` sends the body; `abort` disconnects. */
async function startPartialUpload(url, fields) {
  const encodedForm = new Response(buildFormData(fields));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = http.request(url, {
    method: 'POST',
    headers: {
      'Content-Length': body.length,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'X-Install-Id': randomUUID(),
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  return {
    async finish() {
      const [response] = await once(request.end(body), 'response');
      return { status: response.statusCode, body: await json(response) };
    },
    abort: () => once(request.destroy(), 'error'),
  };
}

module.exports = { startPartialUpload };
