import type { Feature } from "../FeatureRegistry";

export const registerNotifications: Feature = () => undefined;
