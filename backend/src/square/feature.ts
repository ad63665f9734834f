import type { Feature } from "../FeatureRegistry";

export const registerSquare: Feature = () => undefined;
