export const colors = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E5E5E5',
  inputBorder: '#BDC3C7',
  text: '#2C3E50',
  secondaryText: '#555555',
  placeholderText: '#6B7280',
  inverseText: '#FFFFFF',
  disabledSurface: '#E5E5E5',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  viewerBackground: '#000000',
  viewerControl: '#37474F',
  signatureInk: '#1A1A40',
};

/** `solid` fills a control under `inverseText`; `text` is legible on `tint` and on `surface`. */
export const tones = {
  neutral: { solid: '#546E7A', text: '#555555', tint: '#ECEFF1', border: '#BDC3C7' },
  primary: { solid: '#1976D2', text: '#1565C0', tint: '#E8F4FF', border: '#90CAF9' },
  success: { solid: '#2E7D32', text: '#2E7D32', tint: '#E8F5E9', border: '#A5D6A7' },
  warning: { solid: '#92400E', text: '#92400E', tint: '#FEF3C7', border: '#FCD34D' },
  severe: { solid: '#C2410C', text: '#C2410C', tint: '#FFF7ED', border: '#FDBA74' },
  danger: { solid: '#C62828', text: '#C62828', tint: '#FFEBEE', border: '#EF9A9A' },
};

/** A mark's `outline` keeps it visible on a photo of the same colour as its `stroke`. */
export const markColors = {
  red: { stroke: '#F01818', outline: colors.inverseText },
  yellow: { stroke: '#FFE600', outline: colors.viewerBackground },
  blue: { stroke: '#0066FF', outline: colors.inverseText },
};

export const answerTones = { compliant: 'success', noncompliant: 'danger', na: 'neutral' };

export const severityTones = {
  low: 'primary',
  medium: 'warning',
  high: 'severe',
  critical: 'danger',
};

export const syncStatuses = {
  synced: { icon: 'cloud-done', tone: 'success' },
  syncing: { icon: 'sync', tone: 'primary' },
  waiting: { icon: 'phone-portrait-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  unreachable: { icon: 'warning', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export const uploadStates = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: syncStatuses.synced,
  failed: syncStatuses.failed,
};

export const roundStates = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  missed: { icon: 'close-circle', tone: 'danger' },
  due: { icon: 'time-outline', tone: 'primary' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 8, card: 12, logo: 20, pill: 999 };

export const sizes = {
  touchTarget: 48,
  largeTouchTarget: 56,
  // A drag that starts this close to a side of the screen is Android's back gesture.
  backGestureInset: 32,
  headerHeight: 60,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  illustration: 56,
  logo: 88,
  numberBadge: 28,
  progressBar: 8,
  selectionBorder: 4,
  thumbnail: 72,
  multilineInput: 96,
  countCardWidth: 130,
  halfFieldWidth: 150,
  statusChipWidth: 144,
  valueColumnWidth: 110,
  narrowScreenWidth: 360,
  shortScreenHeight: 640,
  maxPanelWidth: 440,
  // The height of a footer plus the message line under a field, at normal text size.
  keyboardClearance: 112,
};

export const charts = {
  fontSize: 12,
  // A phone that has no family of this name draws its system font.
  fontFamily: 'sans-serif',
  trendHeight: 180,
  lineWidth: 2,
  referenceLineWidth: 1,
  pointRadius: 4,
  ringSize: 112,
  ringWidth: 16,
  ringGap: 3,
  legendWidth: 180,
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

// The height of a long list that stays rendered, in viewports.
export const RENDER_WINDOW_SIZE = 7;

export const MAX_FONT_SCALE = 2;
// Bars that do not scroll grow less, as the systems' own do, to leave room for the content.
export const MAX_BAR_FONT_SCALE = 1.3;
// Above this, a long word such as "Sincronización" is split in the drawer of a narrow phone.
export const MAX_DRAWER_FONT_SCALE = 1.6;

export const typography = {
  figure: { fontSize: 28, fontWeight: '700', color: colors.text },
  title: { fontSize: 20, fontWeight: '600', color: colors.text },
  heading: { fontSize: 16, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, color: colors.text },
  label: { fontSize: 14, fontWeight: '700', color: colors.text },
  secondary: { fontSize: 14, color: colors.secondaryText },
};
