/** The meaning of a tinted chip, icon square or banner. */
export type ColorTone = 'grey' | 'amber' | 'blue' | 'teal' | 'green' | 'red';

interface ToneColors {
  background: string;
  foreground: string;
}

const LIGHT_COLORS = {
  page: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  line: '#E2E8F0',
  inputBorder: '#64748B',
  text: '#1E293B',
  textSecondary: '#475569',
  primary: '#0F766E',
  primaryFill: '#0B5C56',
  onPrimaryFill: '#FFFFFF',
  primaryWash: '#CCFBF1',
  selection: '#F0FDFA',
  /** Marks only: no text colour has enough contrast on it. */
  accent: '#F97316',
  warning: '#92400E',
  success: '#166534',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  brand: '#0B5C56',
  brandOrnament: 'rgba(255, 255, 255, 0.07)',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CCFBF1',
  inverseSurface: '#1E293B',
  onInverseSurface: '#F8FAFC',
  photoBackdrop: '#020617',
  onPhotoBackdrop: '#F8FAFC',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.06)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string> & { tones: Record<ColorTone, ToneColors> };

export const LIGHT_PALETTE: Palette = {
  ...LIGHT_COLORS,
  tones: {
    grey: { background: '#E2E8F0', foreground: '#334155' },
    amber: { background: '#FEF3C7', foreground: '#78350F' },
    blue: { background: '#DBEAFE', foreground: '#1E3A8A' },
    teal: { background: '#CCFBF1', foreground: '#134E4A' },
    green: { background: '#DCFCE7', foreground: '#14532D' },
    red: { background: '#FEE2E2', foreground: '#7F1D1D' },
  },
};

export const DARK_PALETTE: Palette = {
  page: '#0B1220',
  surface: '#162032',
  inset: '#1E293B',
  line: '#2C3A50',
  inputBorder: '#7C8BA1',
  text: '#F1F5F9',
  textSecondary: '#B0BDCE',
  primary: '#5EEAD4',
  primaryFill: '#2DD4BF',
  onPrimaryFill: '#042F2E',
  primaryWash: '#134E4A',
  selection: '#12333A',
  accent: '#FB923C',
  warning: '#FCD34D',
  success: '#86EFAC',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  brand: '#0A4541',
  brandOrnament: 'rgba(255, 255, 255, 0.05)',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CCFBF1',
  inverseSurface: '#E2E8F0',
  onInverseSurface: '#0F172A',
  photoBackdrop: '#020617',
  onPhotoBackdrop: '#F8FAFC',
  scrim: 'rgba(2, 6, 23, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  tones: {
    grey: { background: '#334155', foreground: '#E2E8F0' },
    amber: { background: '#4A3010', foreground: '#FDE68A' },
    blue: { background: '#1E3565', foreground: '#BFDBFE' },
    teal: { background: '#134E4A', foreground: '#99F6E4' },
    green: { background: '#16452A', foreground: '#BBF7D0' },
    red: { background: '#571C20', foreground: '#FECACA' },
  },
};
