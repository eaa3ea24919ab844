export const colors = {
  surface: '#0E0C0B',
  surfaceRaised: '#1A1816',
  surfaceControl: '#262220',
  onSurface: '#FFFFFF',
  onSurfaceSecondary: '#D9D3CF',
  onSurfaceMuted: '#A39C97',

  accent: '#FF4A12',
  onAccent: '#140700',
  accentText: '#FF7A4D',
  accentTint: 'rgba(255, 74, 18, 0.16)',

  success: '#2EE08A',
  warning: '#FFC400',
  error: '#FF5C74',
  errorTint: 'rgba(255, 92, 116, 0.14)',

  card: 'rgba(255, 215, 185, 0.06)',
  border: 'rgba(255, 255, 255, 0.11)',
  divider: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.16)',
  /** Dims what is behind a modal panel or a camera's controls. */
  scrim: 'rgba(0, 0, 0, 0.62)',
  /** A button or label over video. It is lighter than the bars around a letterboxed frame. */
  overlay: 'rgba(34, 30, 28, 0.78)',
  tabBar: 'rgba(30, 27, 25, 0.82)',
  glowSecondary: '#8B5CF6',
  videoBackground: '#000000',
  transparent: 'transparent',
} as const;

export type ColorToken = keyof typeof colors;
