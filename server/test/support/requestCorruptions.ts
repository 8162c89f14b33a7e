import { gzipSync } from 'node:zlib';

const OVERSIZED_BODY = JSON.stringify({ padding: 'A'.repeat(5 * 1024 * 1024) });
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

interface Corruption {
  pathSuffix?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Faults of a request as a whole, which apply to every route. */
export const CORRUPTIONS: Record<string, Corruption> = {
  'an oversized body': { body: OVERSIZED_BODY },
  'a body that is oversized once inflated': {
    headers: GZIP_HEADERS,
    body: gzipSync(OVERSIZED_BODY),
  },
  'invalid gzip data': { headers: GZIP_HEADERS, body: '{}' },
  'invalid Brotli data': { headers: { 'content-encoding': 'br' }, body: '{"a":1}' },
  'truncated JSON': { body: '{"id":' },
  'invalid UTF-8': { body: Buffer.from([0x7b, 0xff, 0xfe, 0x00]) },
  'an invalid Content-Type': { headers: { 'content-type': 'application/json; charset=;;"' } },
  'an unknown Content-Encoding': { headers: { 'content-encoding': 'unknown' } },
  'an invalid token': { headers: { authorization: "Bearer '$1\\\u00ff" } },
  'invalid percent-encoding': { pathSuffix: '%E0%A4' },
  'repeated and nested query parameters': { pathSuffix: '?a&cursor=1&cursor=2&__proto__[a]=1' },
};
