const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#F1ECE3',
  outline: '#E6DFD3',
  onSurface: '#1C1915',
  onSurfaceVariant: '#6A6257',
  primary: '#A5501C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F8E7D7',
  /** Reserved for the sentence that is being spoken. */
  highlight: '#FCE7B0',
  onHighlight: '#3D2C05',
  error: '#B13B2E',
  success: '#47703A',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#16140F',
  surface: '#211E18',
  surfaceVariant: '#2B2821',
  outline: '#332F27',
  onSurface: '#F1EDE5',
  onSurfaceVariant: '#A8A094',
  primary: '#E39A5B',
  onPrimary: '#1C1207',
  primaryContainer: '#3C2917',
  highlight: '#4D3F19',
  onHighlight: '#FFEDBD',
  error: '#E8806F',
  success: '#8FB57B',
};

const amoled: Colors = {
  ...dark,
  background: '#000000',
  surface: '#12110E',
  surfaceVariant: '#1D1B17',
  outline: '#26231D',
  onSurface: '#ECE8E0',
  onSurfaceVariant: '#A39B8F',
  primaryContainer: '#2F2012',
  highlight: '#443714',
};

export const PALETTES = { light, dark, amoled };

/** Colours that are the same in every theme: on photos, on accents and behind modals. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  illustrationHighlight: '#F2C75C',
};

/** Backgrounds of monograms and tags, by the name that a screen reader announces. */
export const ACCENT_COLORS = {
  Ochre: '#8A5A2B',
  Moss: '#4F6B4A',
  Slate: '#4A5F7E',
  Brick: '#8A4A3C',
  Plum: '#65507A',
};
