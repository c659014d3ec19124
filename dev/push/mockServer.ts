import { type KeyObject, verify } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import type { DevicePlatform } from '@salname/dataset/alerts';

/** An authenticated request to send one notification. */
export interface PushRequest {
  platform: DevicePlatform;
  pushToken: string;
  collapseId: string | undefined;
  headers: Record<string, unknown>;
  body: string;
}

export interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

/** Returns undefined to accept the notification. */
export type PushRequestHandler = (request: PushRequest) => MockResponse | undefined;

export interface MockServer {
  /** The backend's settings for this mock, with credentials that only it accepts. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<{ host: string; close: () => Promise<void> }> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Verifies an ES256 or RS256 signature. */
export function isJwtSignedBy(jwt: string, publicKey: KeyObject): boolean {
  const [header, claims, signature = ''] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  return verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'));
}
