import type { EventTask } from './eventTask';
import { CHARGE_POWER_BANK, FILL_WATER_BOTTLE } from './sharedTasks';

export const LEISURE_TASKS = {
  sport: [
    {
      key: 'packSportswear',
      phase: 'evening',
      durationMin: 5,
      text: 'ウェアとタオルをそろえる',
      note: '着替えや道具も、一緒にまとめておきましょう。',
      appliesOnline: true,
    },
    FILL_WATER_BOTTLE,
  ],
  golf: [
    {
      key: 'packGolfBag',
      phase: 'evening',
      durationMin: 15,
      text: 'クラブ・シューズ・ウェアをそろえる',
      note: 'グローブとボールの数も見ておきましょう。',
      isRequired: true,
      replaces: ['layOutClothes', 'packBag'],
    },
    FILL_WATER_BOTTLE,
  ],
  outdoor: [
    {
      key: 'packOutdoorGear',
      phase: 'evening',
      durationMin: 20,
      text: '道具と雨具、防寒着をそろえる',
      note: '現地では手に入りにくいものから確かめましょう。',
      isRequired: true,
      replaces: ['layOutClothes', 'packBag'],
    },
    {
      key: 'checkDestinationWeather',
      phase: 'chores',
      durationMin: 5,
      text: '現地の天気と道の状況を確かめる',
      note: '山や水辺のお天気は、街とは違うことがあります。',
    },
    {
      key: 'shareReturnTime',
      phase: 'earlyEvening',
      durationMin: 5,
      text: '行き先と帰る時刻を身近な方に伝える',
      note: '電波の届かない場所でも、心配をかけずにすみます。',
    },
    CHARGE_POWER_BANK,
  ],
  entertainment: [
    {
      key: 'checkAdmissionTicket',
      phase: 'evening',
      durationMin: 5,
      text: 'チケットと開場の時刻を確かめる',
      note: '電子チケットは、表示できるか試しておきましょう。',
      appliesOnline: true,
    },
    CHARGE_POWER_BANK,
  ],
  salon: [
    {
      key: 'saveHairstylePhoto',
      phase: 'evening',
      durationMin: 5,
      text: 'なりたい髪型の写真を保存する',
      note: '写真があると、イメージが伝わりやすくなります。',
    },
  ],
} satisfies Record<string, EventTask[]>;
