import type { Feature } from "../FeatureRegistry";

export const registerAssistant: Feature = () => undefined;
