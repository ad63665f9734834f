import type { PushService } from "@/services/notifications/PushService";

export const pushService: PushService = {};
