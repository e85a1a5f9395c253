import type { CameraMove } from '../../media';

/** Offsets are in units of half the photo's size. */
export const MAX_OFFSET = 0.08;
const MAX_ZOOM = 0.2;

/** How far the view has moved for the nearest pixels. Positive `x` is right, and `y` is down. */
export interface CameraPose {
  x: number;
  y: number;
  zoom: number;
}

/** `time` runs from 0 to 1. */
export function getCameraPose(move: CameraMove, time: number): CameraPose {
  const eased = (1 - Math.cos(Math.PI * time)) / 2;
  const offset = (2 * eased - 1) * MAX_OFFSET;
  switch (move) {
    case 'zoom_in':
      return { x: 0, y: 0, zoom: eased * MAX_ZOOM };
    case 'zoom_out':
      return { x: 0, y: 0, zoom: (1 - eased) * MAX_ZOOM };
    case 'pan_left':
      return { x: -offset, y: 0, zoom: 0 };
    case 'pan_right':
      return { x: offset, y: 0, zoom: 0 };
    case 'rise':
      return { x: 0, y: -offset, zoom: 0 };
    case 'orbit':
      return {
        x: (Math.cos(2 * Math.PI * time) * MAX_OFFSET) / 2,
        y: (Math.sin(2 * Math.PI * time) * MAX_OFFSET) / 2,
        zoom: 0,
      };
  }
}
