// A loopback mock of the App Store Server API, and the real verifier pointed at it.
const { generateKeyPairSync } = require('node:crypto');

const { APIError, AppStoreServerAPIClient, Status } = require('@apple/app-store-server-library');
const express = require('express');
const jwt = require('jsonwebtoken');

const { createPurchaseVerifiers } = require('../../lib/billing');
const { createCertificateChain } = require('./certificateChain');
const { writeTemporaryFile } = require('./temporaryFiles');
const { serveOnLoopback } = require('./testServer');

const TRANSACTION = {
  originalTransactionId: '1000000001',
  bundleId: 'com.example.test',
  productId: 'premium',
  environment: 'Production',
};
const STATUS_BY_STATE = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  paymentFailed: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const chain = createCertificateChain();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signTransaction(overrides) {
  return chain.signPayload({ ...TRANSACTION, ...overrides });
}

function buildStatusResponse({ state, expiresAt }, environment) {
  const isGracePeriod = state === 'gracePeriod';
  const subscription = {
    originalTransactionId: TRANSACTION.originalTransactionId,
    status: STATUS_BY_STATE[state],
    signedTransactionInfo: signTransaction({
      environment,
      expiresDate: isGracePeriod ? 0 : expiresAt,
    }),
    signedRenewalInfo: chain.signPayload({
      environment,
      ...(isGracePeriod && { gracePeriodExpiresDate: expiresAt }),
    }),
  };
  return { data: [{ lastTransactions: [subscription] }] };
}

function createMockApi(store) {
  return express().get('/:environment/inApps/v1/subscriptions/:id', (req, res) => {
    store.requestCount += 1;
    jwt.verify(req.get('Authorization').replace('Bearer ', ''), apiKeys.publicKey);
    if (store.failureStatus) return res.sendStatus(store.failureStatus);
    if (req.params.id !== TRANSACTION.originalTransactionId) {
      return res.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    return res.json(buildStatusResponse(store.subscription, req.params.environment));
  });
}

/** Serves one `subscription` (`{ state, expiresAt }`), which the test can change on the result. */
async function startMockAppStore(testContext, { subscription, environments = ['Production'] }) {
  const store = { subscription, requestCount: 0, failureStatus: null };
  const url = await serveOnLoopback(testContext, createMockApi(store));

  class LoopbackApiClient extends AppStoreServerAPIClient {
    constructor(key, keyId, issuerId, bundleId, environment) {
      super(key, keyId, issuerId, bundleId, environment);
      this.loopbackUrl = `${url}/${environment}`;
    }

    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(this.loopbackUrl + path, { method, body, headers });
    }
  }

  return Object.assign(store, {
    purchase: {
      platform: 'ios',
      purchaseToken: signTransaction({ expiresDate: subscription.expiresAt }),
    },
    unknownToken: signTransaction({ originalTransactionId: '1000000002' }),
    purchaseVerifiers: createPurchaseVerifiers({
      productId: TRANSACTION.productId,
      appStore: {
        bundleId: TRANSACTION.bundleId,
        appId: 1,
        issuerId: 'test-issuer',
        keyId: 'test-key',
        keyFile: writeTemporaryFile(apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
        rootCertificateFiles: [writeTemporaryFile(chain.rootCertificate)],
        environments,
        ApiClient: LoopbackApiClient,
      },
    }),
  });
}

module.exports = { TRANSACTION, signTransaction, startMockAppStore };
