import sharp, { type Sharp } from 'sharp';
import type { ImageSize } from '../../src/native';

/** The top and the bottom of the sky, then the far and the near hills. */
const PALETTES = [
  ['#8FCDF0', '#FBE6C8', '#1E6FA0', '#144A6E'],
  ['#2E1F5E', '#FF8C69', '#3B2A68', '#1D1438'],
  ['#CFE9DE', '#FBF5D0', '#4E9B78', '#27624C'],
  ['#F7B98A', '#FDEBB5', '#C4673B', '#7F3B28'],
  ['#0F2347', '#3F7FC4', '#16355E', '#0A1A30'],
  ['#F5C6DA', '#FDF0DC', '#9A6BAA', '#5C4079'],
];
const KITE =
  '<path d="M66 18l8 10-10 12-5-15z" fill="#E0352B"/><path d="M64 40c-8 8 4 10-10 20" fill="none" stroke="#E0352B" stroke-width=".6"/>';

/** Draws a landscape that depends on `seed`. */
export function drawSampleImage(prompt: string, seed: number, { width, height }: ImageSize): Sharp {
  const [skyTop, skyBottom, farHills, nearHills] = PALETTES[seed % PALETTES.length];
  const peak = 40 + ((seed * 13) % 24);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/><stop offset=".7" stop-color="${skyBottom}"/></linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    <circle cx="${22 + ((seed * 29) % 56)}" cy="38" r="8" fill="#FFF" opacity=".85"/>
    <path d="M0 68Q25 ${peak} 50 66T100 62V100H0z" fill="${farHills}"/>
    <path d="M0 84Q30 ${peak + 26} 56 84T100 80V100H0z" fill="${nearHills}"/>
    ${prompt.includes('kite') ? KITE : ''}
  </svg>`;
  return sharp(Buffer.from(svg));
}
