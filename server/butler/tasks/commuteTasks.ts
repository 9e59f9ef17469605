import type { TravelMode } from '@contracts/travel';
import type { PlannedDay } from '@server/butler/plannedDay';
import type { Task } from './task';

const OUTING_TASKS: Task[] = [
  {
    key: 'packBag',
    phase: 'evening',
    durationMin: 5,
    text: 'かばんの中身をそろえる',
    note: 'お財布と鍵の場所が決まっていれば、朝に探さずにすみます。',
  },
  {
    key: 'layOutClothes',
    phase: 'evening',
    durationMin: 5,
    text: '着ていく服を出しておく',
    note: '朝に迷うことが、ひとつ減ります。',
  },
];

const TASKS_BY_MODE: Record<TravelMode, Task[]> = {
  transit: [
    {
      key: 'checkTransitStatus',
      phase: 'chores',
      durationMin: 5,
      text: '電車やバスの運行状況を確かめる',
      note: '遅れが出ていても、早めにわかれば別の経路を選べます。',
    },
    {
      key: 'checkFareCard',
      phase: 'evening',
      durationMin: 5,
      text: 'ICカードの残高を確かめる',
      note: '改札の前で、足止めされずにすみます。',
    },
  ],
  car: [
    {
      key: 'checkRoadStatus',
      phase: 'chores',
      durationMin: 5,
      text: '道路の混み具合を確かめる',
      note: '事故や工事があっても、別の道を選べます。',
    },
    {
      key: 'findParking',
      phase: 'evening',
      durationMin: 5,
      text: '行き先の駐車場を確かめる',
      note: '着いてから探し回らずにすみます。',
    },
  ],
  walk: [
    {
      key: 'prepareWalkingShoes',
      phase: 'evening',
      durationMin: 5,
      text: '履いていく靴を整えておく',
      note: '最初の行き先へは徒歩です。気持ちよく歩き出せます。',
    },
  ],
};

export function listCommuteTasks({
  hasOuting,
  firstDeparture,
  leavesBeforeNoon,
}: PlannedDay): Task[] {
  if (!hasOuting) return [];
  // A traffic check after waking says nothing about a trip in the afternoon.
  if (firstDeparture === null || !leavesBeforeNoon) return OUTING_TASKS;
  return [...OUTING_TASKS, ...TASKS_BY_MODE[firstDeparture.mode]];
}
