import type { WeatherCode } from '@contracts/weather';

/** The first match wins, so 雨または雪 (rain or snow) takes the larger delay of snow. */
const WEATHER_PATTERNS: [RegExp, WeatherCode][] = [
  [/雪|みぞれ|ふぶ/, 'snow'],
  [/雷|暴風/, 'storm'],
  [/雨/, 'rain'],
  [/くもり|曇/, 'cloud'],
  [/晴/, 'clear'],
];

const THUNDER_CODES = ['108', '119', '125', '140', '208', '219', '240', '250', '350', '450'];
const WIND_STORM_CODES = ['308', '406', '407'];

/** From 所により (in places) or "山沿い では" onwards, a sentence covers only part of the area. */
const LOCAL_CLAUSE_PATTERN = /所により|では/;
const STORM_PATTERN = /雷|暴風/;

type HourRange = [startHour: number, endHour: number];

/** The agency's terms for times of day. A term precedes the terms that are its prefix. */
const HOURS_BY_TIME_TERM: Record<string, HourRange> = {
  未明: [0, 3],
  明け方: [3, 6],
  朝晩: [0, 24],
  朝: [6, 9],
  昼前: [9, 12],
  昼過ぎ: [12, 15],
  夕方: [15, 18],
  夜のはじめ頃: [18, 21],
  夜遅く: [21, 24],
  夜: [18, 24],
  午前中: [0, 12],
  午後: [12, 24],
  日中: [9, 18],
};
const TIME_TERM = Object.keys(HOURS_BY_TIME_TERM).join('|');
const TIME_PHRASE_PATTERN = new RegExp(`(${TIME_TERM})(?:(から)(${TIME_TERM})?|(まで))?`, 'g');

interface PeriodDescription {
  /** The dominant weather of the three hours, for example くもり. */
  weatherText: string;
  /** Hour of the day in Japan at which the period starts. */
  startHour: number;
  /** The forecast text of the whole day, which is the only place where thunder appears. */
  dailySentence?: string;
  dailyCode?: string;
}

export function classifyWeather(period: PeriodDescription): WeatherCode {
  const weatherCode = WEATHER_PATTERNS.find(([pattern]) => pattern.test(period.weatherText))?.[1];
  if (!weatherCode) throw new Error(`Unknown 3-hourly weather "${period.weatherText}"`);
  if (weatherCode === 'snow') return 'snow';
  return isStormPeriod(period, weatherCode === 'rain') ? 'storm' : weatherCode;
}

/** A storm without a stated time of day is assigned to the day's periods of rain. */
function isStormPeriod(period: PeriodDescription, isRaining: boolean): boolean {
  const { dailySentence = '', dailyCode = '', startHour } = period;
  const [areaWideText] = dailySentence.replace(/\s/g, '').split(LOCAL_CLAUSE_PATTERN);
  const stormIndex = areaWideText.search(STORM_PATTERN);
  if (isRaining && WIND_STORM_CODES.includes(dailyCode)) return true;
  if (stormIndex === -1) return isRaining && THUNDER_CODES.includes(dailyCode);

  const stormHours = parseLastTimePhrase(areaWideText.slice(0, stormIndex));
  if (!stormHours) return isRaining;
  return startHour >= stormHours[0] && startHour < stormHours[1];
}

/** Reads 夕方, 夕方から, 夕方まで and 昼過ぎから夕方. */
function parseLastTimePhrase(text: string): HourRange | null {
  const match = [...text.matchAll(TIME_PHRASE_PATTERN)].at(-1);
  if (!match) return null;
  const [, firstTerm, fromParticle, lastTerm, untilParticle] = match;
  const [startHour, endHour] = HOURS_BY_TIME_TERM[firstTerm];
  if (untilParticle) return [0, endHour];
  if (lastTerm) return [startHour, HOURS_BY_TIME_TERM[lastTerm][1]];
  return [startHour, fromParticle ? 24 : endHour];
}
