import type { PushService } from '@/services/push';

export const previewPush: PushService = {};
