/** A broken ring around a dot, shared by the Logo component and the app icon script. */
export const LOGO_GEOMETRY = {
  size: 48,
  strokeWidth: 5.5,
  dotRadius: 5.5,
  ringPath: 'M9.8 14.1A17.3 17.3 0 0 1 33.2 9.3M40.3 18.1A17.3 17.3 0 1 1 6.7 24.6',
} as const;
