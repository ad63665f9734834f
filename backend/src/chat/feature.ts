import type { Feature } from "../FeatureRegistry";

export const registerChat: Feature = () => undefined;
