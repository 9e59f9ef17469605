export const LOGO_COLORS = {
  sky: ['#1F2B5E', '#4A5590', '#C98F9B', '#FBC792'],
  sun: '#FFE2A0',
  moon: '#FFF6DC',
  upperPage: '#FFFDF8',
  lowerPage: '#7CC4B8',
  ground: '#1E6B64',
  monochrome: '#FFFFFF',
} as const;
