import { buildHtml } from "./html";

export const MARK = buildHtml`<svg class="mark" viewBox="-130 0 650 240" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
  <defs><path id="star" d="M0 -10Q1.6 -1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6 -10 0Q-1.6 -1.6 0 -10Z"/></defs>
  <g class="moon">
    <path transform="translate(120 32) scale(1.56)" d="M56.5 2.4A48 48 0 1 0 95.6 65A41 41 0 0 1 56.5 2.4Z"/>
    <use href="#star" transform="translate(86 62)"/>
    <use href="#star" transform="translate(256 78) scale(1.3)"/>
    <use href="#star" transform="translate(304 42) scale(0.65)"/>
    <use href="#star" transform="translate(58 142) scale(0.5)"/>
    <use href="#star" transform="translate(326 212) scale(0.65)"/>
  </g>
  <path class="thread" d="M-130 176C-70 166 -30 188 20 208C95 238 140 186 190 150C226 124 278 116 282 146C286 178 216 192 202 168C188 142 246 122 296 140C340 156 366 166 410 142C450 120 490 124 520 136"/>
</svg>`;

export const KNOT = buildHtml`<svg class="knot" viewBox="-2 0 124 48" aria-hidden="true">
  <path class="thread" d="M0 26C16 42 42 44 60 33C70 27 76 19 72 13C69 8 61 9 60 17C59 9 51 8 48 13C44 19 50 27 60 33C78 44 104 42 120 26"/>
</svg>`;

export const CRESCENT = buildHtml`<svg class="crescent" viewBox="0 0 100 100" aria-hidden="true">
  <path class="moon" d="M56.5 2.4A48 48 0 1 0 95.6 65A41 41 0 0 1 56.5 2.4Z"/>
</svg>`;
