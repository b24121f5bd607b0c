export const lightColors = {
  header: '#0B7A63',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E9F7F2',
  /** Round buttons and progress tracks on the header. */
  headerControl: '#308E7A',
  /** Tiles and segmented controls set into the header. */
  headerInset: '#096653',
  headerSelection: '#FFFFFF',
  primary: '#0B7A63',
  onPrimary: '#FFFFFF',
  accent: '#FFB938',
  onAccent: '#3D2600',
  background: '#F2F7F4',
  surface: '#FFFFFF',
  text: '#14211C',
  textMuted: '#56675F',
  border: '#DFE8E3',
  inputBorder: '#7E8F87',
  /** Over a control while the mouse points at it. */
  hoverLayer: 'rgba(20, 33, 28, 0.04)',
  /** Behind sheets and dialogs, and under labels on a photo. */
  scrim: 'rgba(8, 18, 14, 0.62)',
  onScrim: '#FFFFFF',
  success: '#096653',
  successTint: '#E3F5EE',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  danger: '#B42318',
  dangerTint: '#FDE8E6',
  info: '#1D56B8',
  infoTint: '#E6EFFD',
  tertiary: '#6236B5',
  tertiaryTint: '#EFE9FC',
  neutral: '#47554F',
  neutralTint: '#EAEFEC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A meaning that has a text colour and a matching `${tone}Tint` background. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'tertiary' | 'neutral';

export const darkColors: Colors = {
  header: '#12352C',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C5DBD3',
  headerControl: '#35534B',
  headerInset: '#0C2821',
  headerSelection: '#1F5546',
  primary: '#5AD8B2',
  onPrimary: '#06281F',
  accent: '#FFB938',
  onAccent: '#3D2600',
  background: '#0E1613',
  surface: '#18231F',
  text: '#EDF4F0',
  textMuted: '#9DB0A7',
  border: '#2A3833',
  inputBorder: '#6C7F76',
  hoverLayer: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.68)',
  onScrim: '#FFFFFF',
  success: '#5AD8B2',
  successTint: '#143A2F',
  warning: '#FFC46B',
  warningTint: '#3A2C10',
  danger: '#FF9A8F',
  dangerTint: '#41201C',
  info: '#8FB8FF',
  infoTint: '#17294A',
  tertiary: '#C3A8FF',
  tertiaryTint: '#2C2148',
  neutral: '#B9C7C0',
  neutralTint: '#26332E',
};
