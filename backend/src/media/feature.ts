import type { Feature } from "../FeatureRegistry";

export const registerMedia: Feature = () => undefined;
