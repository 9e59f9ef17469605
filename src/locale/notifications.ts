export const NOTIFICATION_TEXT = {
  alarmTitle: (time: string, label: string): string => `${time} ${label || 'アラーム'}`,
  alarmBody: 'おはようございます。起きる時間です。',
  lastAlarmBody: '起きる時間です。この先のアラームを予約するため、あさよみを開いてください。',
  snoozeBody: 'スヌーズが終わりました。起きる時間です。',
  bedtimeTitle: 'そろそろおやすみの時間です',
  bedtimeBody: (time: string): string => `アラームは ${time} です。寝る準備を始めましょう。`,
  missedTitle: 'アラームを止めました',
  missedBody: (time: string): string => `${time} のアラームは、応答がなかったため止まりました。`,
  departureTitle: (leadMin: number): string => `あと${leadMin}分で出発の時間です`,
  trafficTitle: (earlierMin: number): string => `出発が${earlierMin}分早まりました`,
  departureBody: (title: string, time: string): string =>
    `${title ? `「${title}」` : '次の予定'}には ${time} までに出発してください。`,
};
