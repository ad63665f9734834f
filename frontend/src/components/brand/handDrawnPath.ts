import rough from "roughjs";

const generator = rough.generator();

/** Returns `path` redrawn as two slightly uneven pen strokes. The fixed seed makes every render identical. */
export function createHandDrawnPath(path: string, roughness: number): string {
  const drawable = generator.path(path, { seed: 520, roughness, bowing: 0.6, preserveVertices: true });
  return generator
    .toPaths(drawable)
    .map((stroke) => stroke.d)
    .join(" ");
}
