export const HOME_TEXT = {
  startSleep: 'おやすみ',
  sleepToday: '今日の睡眠',
  goal: (duration: string): string => `目標 ${duration}`,
  stars: (starCount: number): string => `星10個のうち${starCount}個`,

  temperature: (temperatureC: number): string => `${Math.round(temperatureC)}℃`,
  precipitation: (percent: number): string => `降水確率 ${percent}%`,
  nextDeparture: '次の出発',
  noDeparture: '出発の予定はありません',
  noTrips: '予定が入ると、ここに表示します。',
  noTripSource: 'カレンダーや通勤を登録すると、家を出る時刻がわかります。',
  unresolvedDeparture: '出発時刻が未定の予定があります',
};
