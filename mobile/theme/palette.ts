const shared = {
  primary: '#2563EB',
  onFill: '#FFFFFF',
  onFillWash: 'rgba(255, 255, 255, 0.2)',
  successFill: '#047857',
  warningFill: '#B45309',
  dangerFill: '#DC2626',
  // Too light for text: stripes and icons only.
  green: '#10B981',
  amber: '#F59E0B',
  red: '#EF4444',
  violet: '#8B5CF6',
  cyan: '#06B6D4',
  grey: '#9CA3AF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT = {
  ...shared,
  page: '#F9FAFB',
  card: '#FFFFFF',
  tabBar: '#FFFFFF',
  inset: '#F3F4F6',
  text: '#111827',
  body: '#4B5563',
  muted: '#6B7280',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  link: '#2563EB',
  info: '#1E40AF',
  infoWash: '#EFF6FF',
  success: '#065F46',
  successWash: '#D1FAE5',
  warning: '#92400E',
  warningWash: '#FEF3C7',
  danger: '#991B1B',
  dangerWash: '#FEE2E2',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

export const DARK: Palette = {
  ...shared,
  page: '#111827',
  card: '#1F2937',
  tabBar: '#111827',
  inset: '#374151',
  text: '#F9FAFB',
  body: '#D1D5DB',
  muted: '#9CA3AF',
  border: '#374151',
  fieldBorder: '#4B5563',
  link: '#60A5FA',
  info: '#BFDBFE',
  infoWash: '#172554',
  success: '#A7F3D0',
  successWash: '#064E3B',
  warning: '#FCD34D',
  warningWash: '#78350F',
  danger: '#FCA5A5',
  dangerWash: '#7F1D1D',
};

/** Text on fill; every pair keeps a contrast of 4.5. */
export const TONES = {
  neutral: { ink: 'body', wash: 'inset' },
  info: { ink: 'info', wash: 'infoWash' },
  success: { ink: 'success', wash: 'successWash' },
  warning: { ink: 'warning', wash: 'warningWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;

export type Tone = keyof typeof TONES;
