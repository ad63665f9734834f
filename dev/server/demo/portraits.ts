import sharp from "sharp";

import type { DEMO_PEOPLE } from "./people";

interface Portrait {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  /** SVG paths behind and in front of the face. */
  backHair: string;
  fringe: string;
  hasGlasses?: boolean;
}

const PORTRAITS: Record<keyof typeof DEMO_PEOPLE, Portrait> = {
  mei: {
    background: "#F2A7B8",
    skin: "#FBDCC4",
    hair: "#33222B",
    shirt: "#C44B6E",
    backHair: "M24 48C22 8 78 8 76 48L78 70Q50 80 22 70Z",
    fringe: "M29 47C26 16 74 16 71 47Q62 42 58 32Q48 43 29 47Z",
  },
  jun: {
    background: "#A9C0F2",
    skin: "#F3CDAE",
    hair: "#23202E",
    shirt: "#4A6CC0",
    backHair: "M28 50C18 8 82 8 72 50Z",
    fringe: "M29 46C24 16 76 16 71 46Q68 38 64 34Q46 40 35 35Z",
    hasGlasses: true,
  },
  ana: {
    background: "#FFD98A",
    skin: "#D9A07A",
    hair: "#5A2E22",
    shirt: "#2F7D6B",
    backHair: "M26 54C18 12 82 12 74 54ZM39 17A11 10 0 1 1 61 17A11 10 0 1 1 39 17Z",
    fringe: "M29 48C24 16 76 16 71 48Q56 42 50 31Q44 42 29 48Z",
  },
  theo: {
    background: "#A8D8C4",
    skin: "#A96F4E",
    hair: "#261B1A",
    shirt: "#E08A3C",
    backHair: "M28 48C12 4 88 4 72 48Z",
    fringe: "M29 44C26 18 74 18 71 44L66 34Q50 30 34 34Z",
  },
};

export function drawPortrait(person: keyof typeof DEMO_PEOPLE): Promise<Buffer> {
  const { background, skin, hair, shirt, backHair, fringe, hasGlasses } = PORTRAITS[person];
  const glasses = `<circle cx="41" cy="50" r="6.5"/><circle cx="59" cy="50" r="6.5"/><path d="M47.5 50h5"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="4 4 92 92">
    <rect width="100" height="100" fill="${background}"/>
    <path d="${backHair}" fill="${hair}"/>
    <path d="M16 100C16 68 84 68 84 100Z" fill="${shirt}"/>
    <path d="M43 64V77Q50 85 57 77V64Z" fill="${skin}"/>
    <ellipse cx="50" cy="49" rx="20" ry="22" fill="${skin}"/>
    <path d="${fringe}" fill="${hair}"/>
    <g fill="#E63946" opacity="0.22"><circle cx="37" cy="58" r="4"/><circle cx="63" cy="58" r="4"/></g>
    <g fill="#2A1C23"><circle cx="41.5" cy="50" r="2"/><circle cx="58.5" cy="50" r="2"/></g>
    <g fill="none" stroke="#2A1C23" stroke-width="1.4" stroke-linecap="round">
      <path d="M45 60Q50 65 55 60"/>${hasGlasses ? glasses : ""}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
