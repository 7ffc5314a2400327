// Parses a JSON body of bounded size.
const { promisify } = require('node:util');

const express = require('express');

const { ApiError } = require('../lib/errors');

const MAX_JSON_BYTES = 32 * 1024;

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

async function parseJsonBody(req, res, next) {
  if (!req.is('application/json')) {
    throw new ApiError('invalid_request', 'Content-Type: Expected application/json');
  }
  try {
    await readJsonBody(req, res);
  } catch (error) {
    if (error.type === 'entity.too.large') {
      throw new ApiError('too_large', `body: Exceeds ${MAX_JSON_BYTES} bytes`);
    }
    throw new ApiError('invalid_request', 'body: Expected JSON');
  }
  next();
}

module.exports = { parseJsonBody };
