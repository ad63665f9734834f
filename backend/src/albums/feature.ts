import type { Feature } from "../FeatureRegistry";

export const registerAlbums: Feature = () => undefined;
