import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import {
  isJwtSignedBy,
  listenOnLoopback,
  type MockResponse,
  type MockServer,
  type PushRequestHandler,
} from './mockServer';

const PROJECT_ID = 'salname-test';

/** `invalidField` adds the detail with which FCM names the field of an INVALID_ARGUMENT error. */
export function createFcmError(status: number, errorCode: string, invalidField?: string): MockResponse {
  const details: object[] = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (invalidField) {
    details.push({ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field: invalidField }] });
  }
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

/** Serves FCM HTTP v1 and its OAuth token endpoint on loopback, and writes a new service account to `keyDirectory`. */
export async function startFcmMock(keyDirectory: string, handleRequest: PushRequestHandler): Promise<MockServer> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();

  function getTokenResponse(body: string): MockResponse {
    return isJwtSignedBy(new URLSearchParams(body).get('assertion') ?? '', publicKey)
      ? { status: 200, body: { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 } }
      : { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' } };
  }

  function getResponse({ url, headers }: IncomingMessage, body: string): MockResponse {
    if (url === '/token') return getTokenResponse(body);
    if (url !== `/v1/projects/${PROJECT_ID}/messages:send`) return { status: 404 };
    if (headers.authorization !== `Bearer ${accessToken}`) return createFcmError(401, 'UNAUTHENTICATED');

    const { token: pushToken, android } = JSON.parse(body).message;
    const response = handleRequest({
      platform: 'android',
      pushToken,
      collapseId: android?.collapse_key,
      headers,
      body,
    });
    return response ?? { status: 200, body: { name: `projects/${PROJECT_ID}/messages/1` } };
  }

  const server = createServer(async (request, response) => {
    // The read fails when the client is killed.
    const requestBody = await text(request).catch(() => '');
    if (!requestBody) return;
    const { status, headers, body } = getResponse(request, requestBody);
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
  });
  const { host, close } = await listenOnLoopback(server);

  const serviceAccountPath = path.join(keyDirectory, 'serviceAccount.json');
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: 'sender@salname.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `http://${host}/token`,
  };
  writeFileSync(serviceAccountPath, JSON.stringify(serviceAccount));

  return { environment: { FCM_URL: `http://${host}`, FCM_SERVICE_ACCOUNT_FILE: serviceAccountPath }, close };
}
