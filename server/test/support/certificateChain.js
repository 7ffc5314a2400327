// A throwaway certificate chain with the shape of the one that signs App Store data.
const { X509Certificate, generateKeyPairSync } = require('node:crypto');

const jwt = require('jsonwebtoken');
const { KJUR } = require('jsrsasign');

// Apple's library requires these marker extensions.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function issueCertificate({ name, issuer, extensions }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const signer = issuer ?? { name, privateKey };
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Returns the root certificate, and `signPayload`, which returns a JWS that chains to it. */
function createCertificateChain() {
  const root = issueCertificate({ name: 'Test root', extensions: [AUTHORITY_CONSTRAINT] });
  const intermediate = issueCertificate({
    name: 'Test intermediate',
    issuer: root,
    extensions: [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER],
  });
  const leaf = issueCertificate({
    name: 'Test leaf',
    issuer: intermediate,
    extensions: [LEAF_MARKER],
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jwt.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}

module.exports = { createCertificateChain };
