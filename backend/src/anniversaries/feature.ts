import type { Feature } from "../FeatureRegistry";

export const registerAnniversaries: Feature = () => undefined;
