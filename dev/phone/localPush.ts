import type { PushService } from '@/services/push';

export const localPush: PushService = {};
