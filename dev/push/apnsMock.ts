import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { generate } from 'selfsigned';

import {
  isJwtSignedBy,
  listenOnLoopback,
  type MockResponse,
  type MockServer,
  type PushRequestHandler,
} from './mockServer';

const BUNDLE_ID = 'test.salname';
const DEVICE_PATH = '/3/device/';

export function createApnsError(status: number, reason: string): MockResponse {
  return { status, body: { reason } };
}

/** Serves APNs' HTTP/2 API on loopback, and writes its certificate and a new signing key to `keyDirectory`. */
export async function startApnsMock(keyDirectory: string, handleRequest: PushRequestHandler): Promise<MockServer> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = await generate([{ name: 'commonName', value: 'APNs mock' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const keyPath = path.join(keyDirectory, 'apns.p8');
  const certificatePath = path.join(keyDirectory, 'apns.pem');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(certificatePath, certificate.cert);

  // Verifying every request would make the mock the benchmark's bottleneck.
  const verifiedTokens = new Set<string>();

  function getResponse(headers: IncomingHttpHeaders, body: string): MockResponse {
    const providerToken = headers.authorization?.replace('bearer ', '') ?? '';
    if (!verifiedTokens.has(providerToken) && !isJwtSignedBy(providerToken, publicKey)) {
      return createApnsError(403, 'InvalidProviderToken');
    }
    verifiedTokens.add(providerToken);
    if (!headers[':path']?.startsWith(DEVICE_PATH)) return createApnsError(404, 'BadPath');
    if (headers['apns-topic'] !== BUNDLE_ID) return createApnsError(400, 'DeviceTokenNotForTopic');
    if (Buffer.byteLength(body) > 4096) return createApnsError(413, 'PayloadTooLarge');

    const pushToken = headers[':path'].slice(DEVICE_PATH.length);
    const collapseId = headers['apns-collapse-id']?.toString();
    return handleRequest({ platform: 'ios', pushToken, collapseId, headers, body }) ?? { status: 200 };
  }

  const server = createSecureServer({ key: certificate.private, cert: certificate.cert }, async (request, response) => {
    // The read fails or ends early when the client is killed.
    const requestBody = await text(request).catch(() => '');
    if (!requestBody) return;
    const { status, headers, body } = getResponse(request.headers, requestBody);
    response.writeHead(status, headers).end(body ? JSON.stringify(body) : '');
  });
  const { host, close } = await listenOnLoopback(server);

  return {
    environment: {
      APNS_URL: `https://${host}`,
      APNS_CA_FILE: certificatePath,
      APNS_KEY_FILE: keyPath,
      APNS_KEY_ID: 'TESTKEY001',
      APNS_TEAM_ID: 'TESTTEAM01',
      APNS_BUNDLE_ID: BUNDLE_ID,
    },
    close,
  };
}
