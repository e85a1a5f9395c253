import type { ImageSize } from '../native';

/** `keywords` follow the user's prompt. */
export const IMAGE_STYLES = {
  none: { label: 'No style', keywords: '' },
  photo: { label: 'Photo', keywords: 'photograph, natural light, sharp focus, 50mm' },
  cinematic: {
    label: 'Cinematic',
    keywords: 'cinematic film still, dramatic lighting, shallow depth of field',
  },
  watercolor: { label: 'Watercolor', keywords: 'watercolor painting, soft washes, textured paper' },
  anime: { label: 'Anime', keywords: 'anime artwork, clean lines, vibrant colors' },
  sketch: { label: 'Sketch', keywords: 'pencil sketch, fine line art, monochrome' },
  clay: { label: 'Clay', keywords: 'claymation, 3d render, soft studio light' },
};

export const IMAGE_SHAPES = {
  square: {
    label: 'Square',
    standard: { width: 512, height: 512 },
    draft: { width: 384, height: 384 },
  },
  portrait: {
    label: 'Portrait',
    standard: { width: 448, height: 576 },
    draft: { width: 320, height: 448 },
  },
  landscape: {
    label: 'Landscape',
    standard: { width: 576, height: 448 },
    draft: { width: 448, height: 320 },
  },
};

export type ImageStyle = keyof typeof IMAGE_STYLES;
export type ImageShape = keyof typeof IMAGE_SHAPES;

export function getImageSize({
  shape,
  size,
}: {
  shape: ImageShape;
  size: 'standard' | 'draft';
}): ImageSize {
  return IMAGE_SHAPES[shape][size];
}

export function applyImageStyle(prompt: string, style: ImageStyle): string {
  const { keywords } = IMAGE_STYLES[style];
  return keywords ? `${prompt}, ${keywords}` : prompt;
}
