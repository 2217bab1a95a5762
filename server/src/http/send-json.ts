import type { Request, Response } from 'express';
import { gzipSync } from 'node:zlib';

const MIN_COMPRESSED_BYTE_COUNT = 1024;

type EncodedBody = { json: Buffer; gzip: Buffer | null };

const encodedBodies = new WeakMap<object, EncodedBody>();

function encodeBody(body: object): EncodedBody {
  const json = Buffer.from(JSON.stringify(body));
  const encodedBody = { json, gzip: json.length < MIN_COMPRESSED_BYTE_COUNT ? null : gzipSync(json) };
  encodedBodies.set(body, encodedBody);
  return encodedBody;
}

/** Sends `body` as JSON. An object is serialized and compressed once, so it must not change after it was sent. */
export function sendJson(request: Request, response: Response, body: object): void {
  const { json, gzip } = encodedBodies.get(body) ?? encodeBody(body);
  response.type('json').vary('Accept-Encoding');
  if (gzip !== null && request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzip);
  else response.send(json);
}
