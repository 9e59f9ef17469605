import holidayJp from '@holiday-jp/holiday_jp';
import { isWeekend, parseISO } from 'date-fns';
import { getReadyBy, isCommitment, isOuting } from '@server/butler/events/parseEvent';
import type { PlannedDay } from '@server/butler/plannedDay';
import { includeIf, type Task } from './task';

const DAILY_TASKS: Task[] = [
  {
    key: 'chargePhone',
    phase: 'windDown',
    durationMin: 5,
    text: '枕元を整え、スマートフォンを充電する',
    note: '目が覚めるまで、電池切れの心配がありません。',
  },
  {
    key: 'stretchBeforeBed',
    phase: 'windDown',
    durationMin: 5,
    text: '肩と首をゆっくり伸ばす',
    note: '深く息をしながら、一日に区切りをつけましょう。',
  },
  {
    key: 'prepareBreakfast',
    phase: 'evening',
    durationMin: 5,
    text: '起きてから食べるものを決めておく',
    note: '食器まで出しておくと、起きてからが楽になります。',
  },
  {
    key: 'takeBath',
    phase: 'bath',
    durationMin: 25,
    text: 'ぬるめのお風呂にゆっくり浸かる',
    note: '今日も一日、お疲れさまでした。',
  },
  {
    key: 'writeDownThoughts',
    phase: 'windDown',
    durationMin: 5,
    text: '気がかりなことを紙に書き出す',
    note: '続きは、起きてから考えれば大丈夫です。',
  },
  {
    key: 'tidyTable',
    phase: 'evening',
    durationMin: 5,
    text: 'テーブルの上だけ片づける',
    note: '起きて最初に目に入る場所が整っていると、気分よく始められます。',
  },
  {
    key: 'readBook',
    phase: 'windDown',
    durationMin: 15,
    text: '好きな本を少しだけ読む',
    note: '画面から離れて、静かに過ごすひとときです。',
  },
  {
    key: 'brightenRoom',
    phase: 'waking',
    durationMin: 5,
    text: '部屋を明るくして伸びをする',
    note: 'カーテンを開けて、ゆっくり一日を始めましょう。',
  },
  {
    key: 'drinkWater',
    phase: 'waking',
    durationMin: 5,
    text: 'お水か白湯を一杯飲む',
    note: '動き出す前の、小さなひと区切りです。',
  },
  {
    key: 'choosePriority',
    phase: 'spare',
    durationMin: 5,
    text: 'いちばんやりたいことをひとつ決める',
    note: 'それができれば、よい一日だったと思えます。',
  },
  {
    key: 'makeBed',
    phase: 'spare',
    durationMin: 5,
    text: '寝具を整える',
    note: '夜、気持ちよく横になれます。',
  },
  {
    key: 'enjoyMorningDrink',
    phase: 'spare',
    durationMin: 10,
    text: '好きな飲み物をゆっくり味わう',
    note: '支度のあとに、少しゆとりがあります。',
  },
];

/** Returns the tasks that suit any day, in their default order. */
export function listRoutineTasks(day: PlannedDay): Task[] {
  return [...(isFreeMorning(day) ? listFreeMorningTasks(day) : []), ...DAILY_TASKS];
}

function listFreeMorningTasks({ forecast }: PlannedDay): Task[] {
  const isClear = forecast?.weatherCode === 'clear';
  return [
    ...includeIf(isClear, {
      key: 'doLaundry',
      phase: 'spare',
      durationMin: 15,
      text: 'シーツや枕カバーを洗う',
      note: '晴れの予報です。夜は、さっぱりした寝具で休めます。',
    }),
    ...includeIf(isClear || forecast?.weatherCode === 'cloud', {
      key: 'takeWalk',
      phase: 'spare',
      durationMin: 20,
      text: '近所を少し散歩する',
      note: '午前中はゆとりがあります。外の空気を楽しんでみませんか。',
    }),
  ];
}

/** An alarm on a working day implies work or school, even when the calendar is empty. */
function isFreeMorning({ date, alarmAt, noonAt, events }: PlannedDay): boolean {
  const isDayOff = isWeekend(parseISO(date)) || date in holidayJp.holidays;
  const isBusyBeforeNoon = events.some(
    (event) => (isCommitment(event) || isOuting(event)) && getReadyBy(event) < noonAt,
  );
  return !isBusyBeforeNoon && (alarmAt === null || (isDayOff && alarmAt < noonAt));
}
