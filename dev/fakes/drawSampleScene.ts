import sharp, { type Sharp } from 'sharp';
import type { ImageSize } from '../../src/native';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".65" stop-color="${bottomColor}"/></linearGradient><rect width="100" height="100" fill="url(#sky)"/>`;
}

function drawTree(x: number, y: number, size: number, color: string): string {
  return `<path d="M${x} ${y - size}l${size / 3} ${size}h${(-2 * size) / 3}z" fill="${color}"/>`;
}

/** Each takes an offset from 0 to 19 that varies the picture. */
const SCENES = {
  beach: (
    offset: number
  ) => `${drawSky('#6FBDF0', '#A9DCF7')}<circle cx="${25 + 3 * offset}" cy="30" r="6" fill="#FFF"/>
    <rect y="${42 + offset / 3}" width="100" height="60" fill="#1A9CC0"/>
    <path d="M-2 68Q35 ${54 + offset} 102 66V102H-2z" fill="#F0D9A0" stroke="#FFF" stroke-width="1.2"/>
    <g transform="translate(${70 - 2 * offset} 64) rotate(${offset - 10})"><path d="M0 0v16" stroke="#7A5230"/><path d="M-10 2a10 9 0 0 1 20 0z" fill="#E0452B"/></g>`,
  forest: (offset: number) => `${drawSky('#BFE3B4', '#8CC982')}
    ${repeatShape(7, index => drawTree(index * 17 - offset / 2, 74, 36 + ((index * 7 + offset) % 16), '#4E9B58'))}<rect y="73" width="100" height="30" fill="#4E9B58"/>
    ${repeatShape(5, index => drawTree(index * 26 - offset, 102, 48 + ((index * 11 + offset) % 20), '#1F5A3A'))}`,
  sunset: (
    offset: number
  ) => `${drawSky('#6B3A86', '#FF8C4A')}<circle cx="${25 + 2.5 * offset}" cy="${52 + offset / 3}" r="10" fill="#FFD66B"/>
    <path d="M0 68Q25 ${50 + offset} 50 66T100 62V100H0z" fill="#5C3579"/><path d="M0 84Q30 ${70 + offset} 56 84T100 80V100H0z" fill="#43265F"/>`,
  snow: (
    offset: number
  ) => `${drawSky('#B7C6D8', '#D5DEE9')}<path d="M-20 80L${25 + offset} 26l24 32 14-16 50 40z" fill="#7D8FA8"/>
    <path d="M${25 + offset} 26l11 15-8-3-5 6-4-6-9 4z" fill="#FFF"/><path d="M0 70Q40 ${58 + offset} 100 72V100H0z" fill="#FFF"/>${drawTree(80 - 3 * offset, 86, 18, '#1F5A3A')}`,
  city: (
    offset: number
  ) => `${drawSky('#0C1A3A', '#22407A')}<circle cx="${80 - 3 * offset}" cy="26" r="4" fill="#FFF"/>
    ${repeatShape(7, index => {
      const top = 36 + ((index * 13 + offset * 5) % 30);
      const windows = repeatShape(16, cell =>
        (cell * 7 + index + offset) % 3 === 0
          ? ''
          : `<rect x="${index * 15 + 2.5 + (cell % 2) * 5}" y="${top + 4 + Math.floor(cell / 2) * 8}" width="3" height="3.5" fill="#FFD66B"/>`
      );
      return `<rect x="${index * 15}" y="${top}" width="13" height="70" fill="#091126"/>${windows}`;
    })}`,
  flowers: (
    offset: number
  ) => `${drawSky('#FBE0EA', '#F6C3D6')}<rect y="72" width="100" height="30" fill="#8CC982"/>
    ${repeatShape(
      6,
      index => `<g transform="translate(${index * 19 + offset / 4} ${42 + ((index * 17 + offset * 3) % 30)})"><path d="M0 0v60" stroke="#4E9B58" stroke-width="1.2"/>
      ${repeatShape(5, petal => `<circle cy="-5" r="4.2" fill="#E85D9A" transform="rotate(${petal * 72 + offset * 9})"/>`)}<circle r="2.6" fill="#FFD66B"/></g>`
    )}`,
};

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

export function drawSampleScene(
  scene: SceneName,
  seed: number,
  { width, height }: ImageSize
): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">${SCENES[scene]((seed * 7) % 20)}</svg>`
    )
  );
}
