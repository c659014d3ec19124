import type { PushService } from '../push';

export const devicePush: PushService = {};
