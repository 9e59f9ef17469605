import type { EventTask } from './eventTask';
import { FREE_CAMERA_STORAGE } from './sharedTasks';

export const SOCIAL_TASKS = {
  wedding: [
    {
      key: 'prepareWeddingGift',
      phase: 'earlyEvening',
      durationMin: 10,
      text: 'ご祝儀と招待状を用意する',
      note: '新札と表書きを確かめて、ふくさに包んでおきましょう。',
      isRequired: true,
    },
    {
      key: 'prepareWeddingOutfit',
      phase: 'evening',
      durationMin: 10,
      text: 'お祝いの席の服と靴をそろえる',
      note: '小物まで並べておくと、足りないものに気づけます。',
      isRequired: true,
      replaces: ['layOutClothes'],
    },
    {
      key: 'confirmWeddingGift',
      phase: 'door',
      durationMin: 1,
      text: 'ご祝儀を持ったか確かめる',
      note: 'いつもと違うかばんの日は、入れ忘れがちです。',
      isRequired: true,
    },
  ],
  funeral: [
    {
      key: 'prepareCondolenceGift',
      phase: 'earlyEvening',
      durationMin: 10,
      text: 'お香典と数珠を用意する',
      note: '表書きは、先方の宗派に合わせてお選びください。',
      isRequired: true,
    },
    {
      key: 'prepareMourningClothes',
      phase: 'evening',
      durationMin: 10,
      text: '喪服と黒の靴・小物をそろえる',
      note: '靴下やストッキングの色も、あわせてお確かめください。',
      isRequired: true,
      replaces: ['layOutClothes'],
    },
  ],
  ceremony: [
    {
      key: 'prepareCeremonyOutfit',
      phase: 'evening',
      durationMin: 10,
      text: '式に着ていく服と案内をそろえる',
      note: '受付の時刻と持ち物も見ておきましょう。',
      isRequired: true,
      replaces: ['layOutClothes'],
    },
    FREE_CAMERA_STORAGE,
  ],
  dining: [
    {
      key: 'checkRestaurant',
      phase: 'spare',
      durationMin: 5,
      text: 'お店と待ち合わせの場所を確かめる',
      note: '道順がわかっていると、ゆとりを持って向かえます。',
    },
    {
      key: 'checkCash',
      phase: 'evening',
      durationMin: 5,
      text: 'お財布の現金を確かめる',
      note: '千円札が何枚かあると、お食事の会計がスムーズです。',
    },
  ],
  anniversary: [
    {
      key: 'writeGreeting',
      phase: 'spare',
      durationMin: 5,
      text: 'お祝いや感謝のひと言を考える',
      note: '言葉にして伝えると、うれしい一日になります。',
      appliesOnline: true,
    },
  ],
} satisfies Record<string, EventTask[]>;
