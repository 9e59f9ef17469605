import { classifyWeather } from '@server/weather/weatherClassification';

const START_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

function listStormHours(weatherText: string, dailySentence: string) {
  return START_HOURS.filter(
    (startHour) => classifyWeather({ weatherText, dailySentence, startHour }) === 'storm',
  );
}

it.each([
  ['晴れ', 'clear'],
  ['くもり', 'cloud'],
  ['雨', 'rain'],
  ['雪', 'snow'],
  ['雨または雪', 'snow'],
])('maps %s to %s', (weatherText, expectedCode) => {
  expect(classifyWeather({ weatherText, startHour: 9 })).toBe(expectedCode);
});

it.each([
  ['雨　で　雷を伴う', START_HOURS],
  ['雨　で　暴風を伴う', START_HOURS],
  ['雨　夜　は　雷を伴う', [18, 21]],
  ['雨　夜遅く　雷を伴う', [21]],
  ['雨　明け方　まで　雷を伴い　激しく　降る', [0, 3]],
  ['くもり　夕方　から　雨　で　雷を伴う', [15, 18, 21]],
  ['雨　昼前　から　昼過ぎ　雷を伴う', [9, 12]],
  ['雨　夕方　から　くもり　朝　まで　雷を伴う', [0, 3, 6]],
])('finds the storm hours of "%s"', (dailySentence, expectedHours) => {
  expect(listStormHours('雨', dailySentence)).toEqual(expectedHours);
});

it.each(['雨　所により　雷を伴う', '雨　所により　夜　雷　を伴う', '雨　山沿い　では　雷を伴う'])(
  'ignores the local thunder of "%s"',
  (dailySentence) => {
    expect(listStormHours('雨', dailySentence)).toEqual([]);
  },
);

it('reports a short thunderstorm that does not dominate its period', () => {
  expect(listStormHours('くもり', 'くもり　夕方　一時　雷雨')).toEqual([15]);
});

it('assigns thunder without a time of day to no dry period', () => {
  expect(listStormHours('くもり', 'くもり　時々　雨　で　雷を伴う')).toEqual([]);
});

it.each(['308', '350'])('maps rain with the daily code %s to storm', (dailyCode) => {
  expect(classifyWeather({ weatherText: '雨', dailyCode, startHour: 9 })).toBe('storm');
});

it('maps a blizzard to snow', () => {
  const period = { weatherText: '雪', dailySentence: '暴風雪', dailyCode: '407', startHour: 9 };

  expect(classifyWeather(period)).toBe('snow');
});
