// POST /pick: recommends a drink from a photographed or pasted menu.
const { MAX_MENU_TEXT_LENGTH } = require('@aftersip/common/limits');
const { MAX_ALTERNATIVES } = require('@aftersip/common/picks');
const { pickRequestSchema } = require('@aftersip/common/schemas');
const { Router } = require('express');

const { ApiError } = require('../lib/errors');
const { validatePhoto } = require('../lib/photo');
const { attachAbortSignal } = require('../middleware/abortSignal');
const { parseDatedInput, requireInstallId } = require('../middleware/validation');

async function validateMenu({ photo, menuText }) {
  if (Boolean(photo) === Boolean(menuText)) {
    throw new ApiError('invalid_request', 'photo, menuText: Expected exactly one of the two');
  }
  if ([...menuText].length > MAX_MENU_TEXT_LENGTH) {
    throw new ApiError('too_large', `menuText: Exceeds ${MAX_MENU_TEXT_LENGTH} characters`);
  }
  if (photo) await validatePhoto(photo);
}

function createPickRouter({ parseUpload, quota, reader, parser, getNow }) {
  async function pickFromMenu({ photo, menuText, context, mode }, signal) {
    const page = photo && (await reader.readText(photo, { kind: 'menu', signal }));
    const picks = await parser.parseAndRankMenu({ page, menuText, context, mode });
    if (picks.length === 0) throw new ApiError('no_menu_found', 'No drinks menu was found');
    return {
      choice: picks[0],
      alternatives: picks.slice(1, 1 + MAX_ALTERNATIVES),
      menuItems: picks,
    };
  }

  async function handlePick(req, res) {
    const { installId, photo, signal } = res.locals;
    const { localDate, ...fields } = parseDatedInput(pickRequestSchema, req.body, getNow());
    const input = { ...fields, photo };
    await validateMenu(input);

    const request = { feature: 'pick', installId, localDate, signal };
    res.json(await quota.runMetered(request, () => pickFromMenu(input, signal)));
  }

  return Router().post('/pick', requireInstallId, attachAbortSignal, parseUpload, handlePick);
}

module.exports = { createPickRouter };
