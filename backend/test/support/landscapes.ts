import sharp from "sharp";

interface Palette {
  sky: [string, string, string];
  disc: string;
  ridges: [string, string, string, string];
  hasStars?: boolean;
  hasWater?: boolean;
}

const PALETTES = {
  dusk: {
    sky: ["#33265A", "#B0527A", "#F79A72"],
    disc: "#FFD98E",
    ridges: ["#8A4470", "#63325F", "#43234C", "#2A1736"],
  },
  night: {
    sky: ["#0E1433", "#22306B", "#4A5CA3"],
    disc: "#FFF1C2",
    ridges: ["#2E3C7C", "#222D61", "#182048", "#0F1431"],
    hasStars: true,
  },
  meadow: {
    sky: ["#6FB1DC", "#B4DCEB", "#F3F0D6"],
    disc: "#FFF8DC",
    ridges: ["#9CC5B0", "#6BA58C", "#44826E", "#2A5C52"],
  },
  dunes: {
    sky: ["#F29A5E", "#FBC588", "#FDE6BA"],
    disc: "#FFFFFF",
    ridges: ["#E8966A", "#CF6F52", "#A84D40", "#7A3332"],
  },
  blossom: {
    sky: ["#B49BDB", "#E6BEDD", "#FCE3E4"],
    disc: "#FFFFFF",
    ridges: ["#C3A3D1", "#9D80BC", "#75609F", "#4F4379"],
  },
  coast: {
    sky: ["#5FA3CB", "#B3D3DC", "#F8E3B8"],
    disc: "#FFFFFF",
    ridges: ["#7FA3B5", "#4C8FB3", "#33739C", "#E9D0A0"],
    hasWater: true,
  },
  harbour: {
    sky: ["#1B1F4B", "#6B3F7A", "#EE8A6B"],
    disc: "#FFE2A3",
    ridges: ["#57376B", "#3C2F66", "#2A2452", "#171431"],
    hasStars: true,
    hasWater: true,
  },
} satisfies Record<string, Palette>;

export type Scene = keyof typeof PALETTES;
export const SCENES = Object.keys(PALETTES) as Scene[];

/** A repeatable pseudo-random value in [0, 1). */
function computeNoise(seed: number, index: number): number {
  const value = Math.sin(seed * 127.1 + index * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function drawRidge(seed: number, layer: number, height: number, amplitude: number): string {
  const baseline = height * (0.58 + layer * 0.1);
  const points = Array.from({ length: 101 }, (_, index) => {
    const waves = [1, 2.3, 5.1].map(
      (frequency, octave) =>
        Math.sin(index * 0.06 * frequency + computeNoise(seed, layer * 3 + octave) * 7) / frequency,
    );
    return `${index * 10} ${baseline + amplitude * waves.reduce((sum, wave) => sum + wave)}`;
  });
  return `M0 ${height}L${points.join("L")}L1000 ${height}Z`;
}

/** Draws a landscape as a JPEG. Each `seed` gives a different picture of the scene. */
export function drawLandscape(scene: Scene, seed: number, widthPx = 1600, heightPx = 1200): Promise<Buffer> {
  const { sky, disc, ridges, hasStars, hasWater }: Palette = PALETTES[scene];
  const height = (1000 * heightPx) / widthPx;
  const [discX, discY] = [300 + computeNoise(seed, 20) * 400, height * (0.26 + computeNoise(seed, 21) * 0.14)];
  const stars = Array.from({ length: hasStars ? 70 : 0 }, (_, index) => {
    const [x, y] = [computeNoise(seed, 100 + index) * 1000, computeNoise(seed, 200 + index) ** 2 * height * 0.5];
    return `<circle cx="${x}" cy="${y}" r="${0.8 + computeNoise(seed, 300 + index) * 1.6}" fill="#FFF" opacity="0.8"/>`;
  });
  const birds = Array.from({ length: hasStars ? 0 : 4 }, (_, index) => {
    const [x, y] = [
      900 - discX + computeNoise(seed, 40 + index) * 220,
      height * (0.1 + computeNoise(seed, 50 + index) * 0.12),
    ];
    return `<path d="M${x} ${y}q8 -8 14 2q6 -10 14 -2" fill="none" stroke="${ridges[2]}" stroke-width="2.4" stroke-linecap="round"/>`;
  });
  const reflections = Array.from({ length: hasWater ? 6 : 0 }, (_, index) => {
    const halfWidth = 20 + computeNoise(seed, 60 + index) * 60;
    return `<rect x="${discX - halfWidth}" y="${height * (0.7 + index * 0.022)}" width="${2 * halfWidth}" height="4" rx="2" fill="${disc}" opacity="0.55"/>`;
  });
  const layers = ridges.map((fill, layer) => {
    const amplitude = hasWater ? ([26, 0, 3, 12][layer] ?? 0) : 38 - layer * 4;
    return `<path d="${drawRidge(seed, layer, height, amplitude)}" fill="${fill}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 1000 ${height}">
    <linearGradient id="sky" x2="0" y2="1">${sky.map((color, index) => `<stop offset="${index * 0.32}" stop-color="${color}"/>`).join("")}</linearGradient>
    <radialGradient id="glow"><stop stop-color="${disc}" stop-opacity="0.55"/><stop offset="1" stop-color="${disc}" stop-opacity="0"/></radialGradient>
    <rect width="1000" height="${height}" fill="url(#sky)"/>${stars.join("")}
    <circle cx="${discX}" cy="${discY}" r="240" fill="url(#glow)"/><circle cx="${discX}" cy="${discY}" r="68" fill="${disc}"/>
    ${birds.join("")}${layers.join("")}${reflections.join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
