export interface Palette {
  background: string;
  surface: string;
  elevated: string;
  track: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  success: string;
  error: string;
  info: string;
  warning: string;
  /** Dims the content behind a sheet. */
  scrim: string;
  shadow: string;
}

export const LIGHT_PALETTE: Palette = {
  background: '#f7f6f4',
  surface: '#ffffff',
  elevated: '#efedea',
  track: '#e0ddd8',
  border: '#dcd9d4',
  text: '#171519',
  textMuted: '#5a565f',
  accent: '#b4430b',
  onAccent: '#ffffff',
  accentTint: '#fbe7db',
  success: '#17703f',
  error: '#b42323',
  info: '#17609c',
  warning: '#805a00',
  scrim: '#17151973',
  shadow: '#17151929',
};

export const DARK_PALETTE: Palette = {
  background: '#0b0a0c',
  surface: '#131215',
  elevated: '#1b1a1e',
  track: '#28262c',
  border: '#2b292f',
  text: '#f3f1ef',
  textMuted: '#a6a2aa',
  accent: '#ff8a4c',
  onAccent: '#200d02',
  accentTint: '#34200f',
  success: '#62cf8f',
  error: '#ff8585',
  info: '#72b9f2',
  warning: '#f0c05a',
  scrim: '#000000a6',
  shadow: '#00000080',
};
