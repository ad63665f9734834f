import type { Feature } from "../FeatureRegistry";

export const registerMemories: Feature = () => undefined;
