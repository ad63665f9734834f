import type { PushService } from "@/services/notifications/PushService";

export const localPushService: PushService = {};
