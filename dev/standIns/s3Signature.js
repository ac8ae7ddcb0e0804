// Verifies AWS Signature Version 4, given in a request's Authorization header or in its query.
import { createHash, createHmac } from 'node:crypto';
import { SECOND_MS } from '@showcart/domain';

const AUTHORIZATION_PATTERN = /Credential=(\S+), SignedHeaders=(\S+), Signature=(\w+)/;
const TIMESTAMP_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

function parseHeaderSignature(request) {
  const match = request.get('authorization')?.match(AUTHORIZATION_PATTERN);
  if (!match) return null;
  const [, credential, signedHeaders, signature] = match;
  return {
    credential,
    signedHeaders,
    signature,
    timestamp: request.get('x-amz-date'),
    payloadHash: request.get('x-amz-content-sha256'),
  };
}

/** Returns null for a missing or expired signature. */
function parseQuerySignature({ query }) {
  const timestamp = String(query['X-Amz-Date']);
  const signedAt = Date.parse(timestamp.replace(TIMESTAMP_PATTERN, '$1-$2-$3T$4:$5:$6Z'));
  const isUnexpired = Date.now() < signedAt + query['X-Amz-Expires'] * SECOND_MS;
  if (!isUnexpired) return null;
  return {
    credential: String(query['X-Amz-Credential']),
    signedHeaders: String(query['X-Amz-SignedHeaders']),
    signature: query['X-Amz-Signature'],
    timestamp,
    payloadHash: 'UNSIGNED-PAYLOAD',
  };
}

function hashCanonicalRequest(request, { signedHeaders, payloadHash }) {
  const [path, queryString = ''] = request.originalUrl.split('?');
  const query = queryString.split('&').filter((pair) => !pair.startsWith('X-Amz-Signature='));
  const headers = signedHeaders.split(';').map((name) => `${name}:${request.get(name)}\n`);
  const lines = [
    request.method,
    path,
    query.sort().join('&'),
    headers.join(''),
    signedHeaders,
    payloadHash,
  ];
  return createHash('sha256').update(lines.join('\n')).digest('hex');
}

function computeHmac(key, text) {
  return createHmac('sha256', key).update(text).digest();
}

export function hasValidSignature(request, secretAccessKey) {
  const fields = parseHeaderSignature(request) ?? parseQuerySignature(request);
  if (!fields) return false;
  const [, ...scope] = fields.credential.split('/');
  const signingKey = scope.reduce(computeHmac, `AWS4${secretAccessKey}`);
  const requestHash = hashCanonicalRequest(request, fields);
  const signedText = ['AWS4-HMAC-SHA256', fields.timestamp, scope.join('/'), requestHash].join(
    '\n',
  );
  return computeHmac(signingKey, signedText).toString('hex') === fields.signature;
}
