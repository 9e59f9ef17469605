export const BUTLER_PLAN = {
  date: '2027-01-13',
  summary: '**08:10** に出発します。',
  bedtimeAt: '2027-01-12T23:00:00+09:00',
  wakeAt: '2027-01-13T07:00:00+09:00',
  leaveBy: '2027-01-13T08:10:00+09:00',
  shortfallMin: 0,
  tasks: [
    {
      id: 'task-1',
      forDate: '2027-01-13',
      period: 'morning',
      text: '傘を持つ',
      note: '雨の予報です。',
      dueAt: '2027-01-13T08:05:00+09:00',
      durationMin: 1,
      done: false,
      createdAt: '2027-01-12T20:00:00+09:00',
    },
  ],
};
