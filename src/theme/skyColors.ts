import type { WeatherCode } from '@contracts/weather';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { LIGHT_COLORS } from './colors';

/** The gradient, cloud and ridge colours all keep a contrast of 4.5:1 with the sky's text. */
export interface SkyColors {
  isDark: boolean;
  /** From the zenith to the horizon. */
  gradient: readonly [string, string, string, string];
  cloud: { highlight: string; shade: string };
  /** From the farthest ridge to the nearest. */
  ridges: readonly [string, string, string];
  /** Houses and trees on snow. Elsewhere they have the colour of the nearest ridge. */
  town?: string;
  /** The light around the sun or the moon. */
  glow: string;
}

interface SkyForeground {
  textColor: string;
  /** True for a dark sky, which needs light status bar icons. */
  isDark: boolean;
}

export const SKY_COLORS: Record<WeatherCode, Record<TimeOfDay, SkyColors>> = {
  clear: {
    morning: {
      isDark: false,
      gradient: ['#86A9DC', '#B9C3E8', '#F3CFCB', '#FFE3B4'],
      cloud: { highlight: '#FFF3E6', shade: '#D5C3DC' },
      ridges: ['#C9B5CC', '#9FA6C2', '#7592A6'],
      glow: '#FFF0C4',
    },
    day: {
      isDark: false,
      gradient: ['#4F9BDE', '#7DBBEA', '#B2DAF2', '#E2F2F1'],
      cloud: { highlight: '#FFFFFF', shade: '#B5CFEA' },
      ridges: ['#A3C8DC', '#7FB5B4', '#5E9F8C'],
      glow: '#FFFBE6',
    },
    dusk: {
      isDark: true,
      gradient: ['#232A62', '#53407F', '#984C78', '#BA5344'],
      cloud: { highlight: '#B3566A', shade: '#5D4079' },
      ridges: ['#7C3F66', '#4F305B', '#2B2145'],
      glow: '#FFA95C',
    },
    night: {
      isDark: true,
      gradient: ['#070C24', '#101A42', '#1D2F60', '#35507F'],
      cloud: { highlight: '#42568A', shade: '#1B2852' },
      ridges: ['#22345E', '#172548', '#0E1731'],
      glow: '#BFD0FF',
    },
  },
  cloud: {
    morning: {
      isDark: false,
      gradient: ['#9FABCB', '#C0BFD6', '#E4CFD0', '#F6DFC6'],
      cloud: { highlight: '#FCEFE6', shade: '#AFACC8' },
      ridges: ['#BDB5C6', '#9CA1B8', '#7B8FA2'],
      glow: '#FFEBCB',
    },
    day: {
      isDark: false,
      gradient: ['#86ABCB', '#A6C2D8', '#C8D9E2', '#E4EBE8'],
      cloud: { highlight: '#FBFCFC', shade: '#A3B5C9' },
      ridges: ['#AEC2CC', '#8CADB0', '#6D978E'],
      glow: '#FFFDF2',
    },
    dusk: {
      isDark: true,
      gradient: ['#35355C', '#574670', '#81546F', '#A35E59'],
      cloud: { highlight: '#A1636C', shade: '#433B61' },
      ridges: ['#6B4861', '#483755', '#2B2540'],
      glow: '#F7A772',
    },
    night: {
      isDark: true,
      gradient: ['#0E1324', '#192138', '#27324C', '#3B4660'],
      cloud: { highlight: '#4A5676', shade: '#1A2238' },
      ridges: ['#293450', '#1C253D', '#11182A'],
      glow: '#BCC8EA',
    },
  },
  rain: {
    morning: {
      isDark: false,
      gradient: ['#869DAC', '#9BB0B8', '#B4C2C0', '#D3D3C4'],
      cloud: { highlight: '#C9D2D2', shade: '#7F93A5' },
      ridges: ['#A4B4B4', '#89A1A2', '#6C8D8B'],
      glow: '#F7EBD2',
    },
    day: {
      isDark: false,
      gradient: ['#7191B4', '#7C9FBF', '#8DAFC7', '#A9C4CF'],
      cloud: { highlight: '#AEC3D8', shade: '#6C89AB' },
      ridges: ['#87A8BC', '#729BA9', '#5B9092'],
      glow: '#C5D8E4',
    },
    dusk: {
      isDark: true,
      gradient: ['#282C4C', '#413D62', '#5F4E72', '#825E74'],
      cloud: { highlight: '#74607F', shade: '#2B2C4C' },
      ridges: ['#554565', '#3B3452', '#24233C'],
      glow: '#E39C8C',
    },
    night: {
      isDark: true,
      gradient: ['#07131F', '#0E2233', '#17344A', '#27495E'],
      cloud: { highlight: '#31506A', shade: '#0C1C2C' },
      ridges: ['#1A3649', '#11283A', '#0A1A28'],
      glow: '#8FB4D0',
    },
  },
  snow: {
    morning: {
      isDark: false,
      gradient: ['#979FCE', '#B0B0D8', '#CFC0DA', '#EBD2D6'],
      cloud: { highlight: '#F0E4EE', shade: '#A3A5CE' },
      ridges: ['#C3BCDA', '#DEDAEC', '#F6F2F8'],
      town: '#8388B5',
      glow: '#FFE9DA',
    },
    day: {
      isDark: false,
      gradient: ['#87A5C6', '#9DB7D2', '#B5C9DD', '#CEDCE7'],
      cloud: { highlight: '#E6EEF6', shade: '#97AECA' },
      ridges: ['#B2C6DD', '#D5E2EF', '#F3F7FB'],
      town: '#6F8FA8',
      glow: '#FFFFFF',
    },
    dusk: {
      isDark: true,
      gradient: ['#2E3670', '#4A4886', '#6F5892', '#96628C'],
      cloud: { highlight: '#8A68A0', shade: '#3D3F7A' },
      ridges: ['#625490', '#6B63A0', '#716FA8'],
      town: '#34335F',
      glow: '#FFBFA8',
    },
    night: {
      isDark: true,
      gradient: ['#0D1530', '#19264A', '#283A63', '#3B507B'],
      cloud: { highlight: '#465A87', shade: '#18244A' },
      ridges: ['#2C3F6B', '#3B5080', '#4E6494'],
      town: '#141E3C',
      glow: '#C9D8FF',
    },
  },
  storm: {
    morning: {
      isDark: true,
      gradient: ['#343C58', '#4B526C', '#686678', '#84706C'],
      cloud: { highlight: '#7A7083', shade: '#2C324B' },
      ridges: ['#57546A', '#3F4257', '#2A2F43'],
      glow: '#F2C79A',
    },
    day: {
      isDark: true,
      gradient: ['#27323F', '#384856', '#4C5F6A', '#63777B'],
      cloud: { highlight: '#657786', shade: '#1F2A37' },
      ridges: ['#465A63', '#32444E', '#203038'],
      glow: '#D8E2DC',
    },
    dusk: {
      isDark: true,
      gradient: ['#1E1833', '#38244A', '#5E3352', '#8C4A4C'],
      cloud: { highlight: '#75475F', shade: '#211A36' },
      ridges: ['#522F4B', '#38233F', '#20172C'],
      glow: '#F08E5E',
    },
    night: {
      isDark: true,
      gradient: ['#080916', '#13142C', '#201F42', '#332F58'],
      cloud: { highlight: '#3E3A66', shade: '#0F1024' },
      ridges: ['#232245', '#171833', '#0D0E20'],
      glow: '#A9A2E8',
    },
  },
};

export const SKY_DETAIL_COLORS = {
  sun: '#FFFDF2',
  settingSun: '#FFDFA3',
  moon: '#FFFCF0',
  star: '#FFF8E7',
  rain: '#F4F9FD',
  snow: '#FFFFFF',
  lightning: '#F3EEFF',
  window: '#FFD58A',
} as const;

const TEXT_ON_DARK_SKY = '#FFFFFF';

export function getSkyForeground(weatherCode: WeatherCode, timeOfDay: TimeOfDay): SkyForeground {
  const { isDark } = SKY_COLORS[weatherCode][timeOfDay];
  return { textColor: isDark ? TEXT_ON_DARK_SKY : LIGHT_COLORS.text, isDark };
}
