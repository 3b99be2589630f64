export const lightPalette = {
  primary: '#3E51FB',
  onPrimary: '#FFFFFF',
  /** Text and icons in the brand colour. */
  primaryText: '#3E51FB',
  primaryTint: '#EEF0FF',
  header: '#3E51FB',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#EEF0FF',
  headerButton: 'rgba(255, 255, 255, 0.2)',
  headerPill: '#2B3AD1',
  background: '#FFFFFF',
  surface: '#F8FAFC',
  surfaceVariant: '#F1F5F9',
  /** Dialogs, sheets and the cards on the header. */
  raised: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of an input, a checkbox or a switch. */
  controlOutline: '#7C8BA1',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  successText: '#047857',
  successTint: '#DCF5EB',
  warningText: '#92400E',
  warningTint: '#FDF0D9',
  dangerText: '#DC2626',
  dangerTint: '#FFF6F6',
  danger: '#DC2626',
  highlight: '#FDE68A',
  onHighlight: '#0F172A',
  /** A search match drawn over the page image. */
  highlightOverlay: 'rgba(250, 204, 21, 0.45)',
  liveIndicator: '#6EE7B7',
  /** Behind the page in Document Detail. */
  viewer: '#0F172A',
  /** Paper and its print keep their colours in both themes. */
  paper: '#FFFFFF',
  ink: '#0F172A',
  paperLine: '#CBD5E1',
  snackbar: '#1E293B',
  onSnackbar: '#F1F5F9',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.14)',
  primaryShadow: 'rgba(62, 81, 251, 0.38)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  primaryText: '#A5B0FF',
  primaryTint: '#1F2757',
  header: '#2733B8',
  headerPill: '#1B248C',
  background: '#0F172A',
  surface: '#1E293B',
  surfaceVariant: '#334155',
  raised: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  successText: '#34D399',
  successTint: '#153B3A',
  warningText: '#FBBF24',
  warningTint: '#3B3323',
  dangerText: '#F87171',
  dangerTint: '#3B2230',
  viewer: '#020617',
  snackbar: '#E2E8F0',
  onSnackbar: '#0F172A',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};
