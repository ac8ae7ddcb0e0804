// The colour tokens. No colour literal appears outside this directory.

const sharedColors = {
  onAirBadge: '#C8103E',
  onImage: '#FFFFFF',
  imageScrim: 'rgba(18, 16, 28, 0.78)',
  onGradient: '#FFFFFF',
  gradientControl: 'rgba(255, 255, 255, 0.18)',
  brand: '#5403F5',
  backdrop: 'rgba(18, 16, 28, 0.66)',
  mediaBackground: '#000000',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  primary: '#5403F5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EFE8FE',
  background: '#F6F6F8',
  card: '#FFFFFF',
  border: '#E5E5EA',
  pillBorder: '#DADAE1',
  controlBorder: '#8A8A96',
  text: '#12101C',
  textSecondary: '#5F5F6B',
  headerGradient: ['#5563D6', '#6B35B5'],
  onAir: '#C8103E',
  onAirTint: '#FDE8ED',
  rating: '#D97706',
  success: '#047857',
  successTint: '#E1F5EC',
  warning: '#92400E',
  warningTint: '#FDF0DB',
  error: '#B91C1C',
  errorTint: '#FDEAEA',
};

export const darkColors = {
  ...sharedColors,
  primary: '#A78BFA',
  onPrimary: '#160B33',
  primaryTint: '#2B2A4D',
  background: '#0E1621',
  card: '#1A2332',
  border: '#2A3441',
  pillBorder: '#465366',
  controlBorder: '#738194',
  text: '#FFFFFF',
  textSecondary: '#A8B4C0',
  headerGradient: ['#262A5E', '#35205E'],
  onAir: '#FF8099',
  onAirTint: '#3D2232',
  rating: '#F59E0B',
  success: '#34D399',
  successTint: '#153A36',
  warning: '#F59E0B',
  warningTint: '#3B3021',
  error: '#F87171',
  errorTint: '#3B232C',
};

export const tileGradients = {
  pink: ['#F0568C', '#C81E5B'],
  blue: ['#3B9CF5', '#2552D8'],
  orange: ['#F9A22B', '#E2560F'],
  green: ['#22C08E', '#0B8161'],
};

export const shadows = {
  card: '0 1px 4px rgba(18, 16, 28, 0.06)',
  raised: '0 8px 20px rgba(18, 16, 28, 0.22)',
};
