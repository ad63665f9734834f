import type { Feature } from "../FeatureRegistry";

export const registerAccount: Feature = () => undefined;
