import { MAX_PHOTO_BYTES } from '@setward/domain/media';
import { AwsV4Signer } from 'aws4fetch';
import express from 'express';
import pick from 'lodash/pick.js';

const AUTHORIZATION_PATTERN = /SignedHeaders=([^,]+), Signature=(\w+)/;

/** Recomputes the Signature Version 4 of the request as it was received. Expiry is not checked. */
async function hasValidSignature(request, settings) {
  const url = new URL(request.originalUrl, `http://${request.get('host')}`);
  const { query, headers } = request;
  const signQuery = 'X-Amz-Signature' in query;
  const [signedHeaders = '', signature] = signQuery
    ? [query['X-Amz-SignedHeaders'], query['X-Amz-Signature']]
    : (AUTHORIZATION_PATTERN.exec(headers.authorization)?.slice(1) ?? []);
  url.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    method: request.method,
    url: url.href,
    headers: pick(headers, signedHeaders.split(';')),
    datetime: query['X-Amz-Date'] ?? headers['x-amz-date'],
    accessKeyId: settings.MEDIA_ACCESS_KEY_ID,
    secretAccessKey: settings.MEDIA_SECRET_ACCESS_KEY,
    region: settings.MEDIA_REGION,
    service: 's3',
    signQuery,
    allHeaders: true,
  });
  return signature === (await signer.signature());
}

function sendError(response, status, code) {
  response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`);
}

/** A public-read bucket in memory, with GetObject, PutObject, DeleteObject and ListObjectsV2. */
export function createBucketRouter(settings, { pageSize = 1000 } = {}) {
  const filesByPath = new Map();
  const getPath = (request) => request.params.path.join('/');

  return express
    .Router()
    .get('/*path', (request, response) => {
      const file = filesByPath.get(getPath(request));
      return file
        ? response.type(file.contentType).send(file.bytes)
        : sendError(response, 404, 'NoSuchKey');
    })
    .use(async (request, response, next) =>
      (await hasValidSignature(request, settings))
        ? next()
        : sendError(response, 403, 'SignatureDoesNotMatch'),
    )
    .put('/*path', express.raw({ type: '*/*', limit: MAX_PHOTO_BYTES }), (request, response) => {
      const file = { bytes: request.body, contentType: request.get('content-type') };
      filesByPath.set(getPath(request), file);
      response.end();
    })
    .delete('/*path', (request, response) => {
      filesByPath.delete(getPath(request));
      response.sendStatus(204);
    })
    .get('/', ({ query: { prefix = '', 'start-after': startAfter = '' } }, response) => {
      const paths = [...filesByPath.keys()]
        .filter((path) => path.startsWith(prefix) && path > startAfter)
        .sort();
      const elements = [
        `<IsTruncated>${paths.length > pageSize}</IsTruncated>`,
        ...paths.slice(0, pageSize).map((path) => `<Contents><Key>${path}</Key></Contents>`),
      ];
      response.type('xml').send(`<ListBucketResult>${elements.join('')}</ListBucketResult>`);
    });
}
