/** Ordered from the narrowest audience to the widest. */
export const VISIBILITIES = ["private", "partner", "public"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export function isNarrowerVisibility(candidate: Visibility, reference: Visibility): boolean {
  return VISIBILITIES.indexOf(candidate) < VISIBILITIES.indexOf(reference);
}
