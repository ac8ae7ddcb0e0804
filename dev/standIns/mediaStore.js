// One S3 bucket in memory, set up as docs/reviews-and-media.md asks of a real one.
import { buffer } from 'node:stream/consumers';
import express from 'express';
import { buildDevServerConfig } from '../stack/devClients.js';
import { hasValidSignature } from './s3Signature.js';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': 'Content-Type',
};

const getKey = (request) => request.path.slice(1);

function sendError(response, status, code) {
  response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`);
}

function authorizeRequest(request, response, next) {
  response.set(CORS_HEADERS);
  const isPublicRead = request.method === 'GET' && getKey(request).startsWith('public/');
  const { secretAccessKey } = buildDevServerConfig().media;
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else if (isPublicRead || hasValidSignature(request, secretAccessKey)) next();
  else sendError(response, 403, 'AccessDenied');
}

export function createMediaRouter() {
  const objects = new Map();

  function getObject(request, response) {
    const object = objects.get(getKey(request));
    if (!object) return sendError(response, 404, 'NoSuchKey');
    const { contentType, body } = object;
    response.type(contentType).set('Accept-Ranges', 'bytes');
    const range = request.range(body.length)?.[0];
    if (!range) return response.send(body);
    return response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${body.length}`)
      .send(body.subarray(range.start, range.end + 1));
  }

  async function putObject(request, response) {
    const sourceKey = request.get('x-amz-copy-source')?.replace(/^[^/]+\//, '');
    const object = sourceKey
      ? objects.get(sourceKey)
      : { contentType: request.get('content-type'), body: await buffer(request) };
    if (!object) return sendError(response, 404, 'NoSuchKey');
    objects.set(getKey(request), object);
    return sourceKey ? response.type('xml').send('<CopyObjectResult/>') : response.end();
  }

  function deleteObject(request, response) {
    objects.delete(getKey(request));
    response.sendStatus(204);
  }

  // Not part of S3: it lets tests see what the bucket holds.
  function listKeys(request, response) {
    response.json([...objects.keys()]);
  }

  return express
    .Router()
    .get('/', listKeys)
    .use(authorizeRequest)
    .get('/*key', getObject)
    .put('/*key', putObject)
    .delete('/*key', deleteObject);
}
