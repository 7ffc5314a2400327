// POST /scan: identifies a drink from a photo of its label.
const { datedRequestSchema } = require('@aftersip/common/schemas');
const { Router } = require('express');

const { ApiError } = require('../lib/errors');
const { validatePhoto } = require('../lib/photo');
const { attachAbortSignal } = require('../middleware/abortSignal');
const { parseDatedInput, requireInstallId } = require('../middleware/validation');

function createScanRouter({ parseUpload, quota, reader, parser, getNow }) {
  async function identifyLabel(photo, signal) {
    const page = await reader.readText(photo, { kind: 'label', signal });
    const drink = await parser.parseLabel(page);
    if (!drink) throw new ApiError('no_drink_found', 'No drink was found in the photo');
    return { drink };
  }

  async function handleScan(req, res) {
    const { installId, photo, signal } = res.locals;
    const { localDate } = parseDatedInput(datedRequestSchema, req.body, getNow());
    if (!photo) throw new ApiError('invalid_request', 'photo: Expected a file');
    await validatePhoto(photo);

    const request = { feature: 'scan', installId, localDate, signal };
    res.json(await quota.runMetered(request, () => identifyLabel(photo, signal)));
  }

  return Router().post('/scan', requireInstallId, attachAbortSignal, parseUpload, handleScan);
}

module.exports = { createScanRouter };
