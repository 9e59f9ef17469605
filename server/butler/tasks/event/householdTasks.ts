import type { EventTask } from './eventTask';

export const HOUSEHOLD_TASKS = {
  moving: [
    {
      key: 'packMovingEssentials',
      phase: 'evening',
      durationMin: 20,
      text: '貴重品とすぐ使うものを手荷物に分ける',
      note: '鍵や充電器が、段ボールに紛れずにすみます。',
      isRequired: true,
      replaces: ['packBag'],
    },
    {
      key: 'unplugRefrigerator',
      phase: 'earlyEvening',
      durationMin: 15,
      text: '冷蔵庫と洗濯機の水抜きをする',
      note: '運ぶ途中の水漏れを防げます。',
      replaces: ['prepareBreakfast', 'doLaundry'],
    },
    {
      key: 'packBedding',
      phase: 'spare',
      durationMin: 15,
      text: '寝具とカーテンを荷造りする',
      note: '朝まで使うものは、最後の箱にまとめましょう。',
      replaces: ['makeBed'],
    },
  ],
  paperwork: [
    {
      key: 'packIdentification',
      phase: 'evening',
      durationMin: 10,
      text: '本人確認書類と手続きの書類をそろえる',
      note: '印鑑や手数料が要るかも見ておくと、出直さずにすみます。',
      isRequired: true,
    },
    {
      key: 'checkCounterHours',
      phase: 'spare',
      durationMin: 5,
      text: '窓口の受付時間を確かめる',
      note: '予約が必要な手続きもあります。',
    },
  ],
  garbage: [
    {
      key: 'takeOutGarbage',
      phase: 'chores',
      durationMin: 5,
      text: 'ごみを出す',
      note: '収集に遅れないよう、先にすませましょう。',
      isRequired: true,
    },
    {
      key: 'collectGarbage',
      phase: 'evening',
      durationMin: 5,
      text: 'ごみをまとめて玄関に置く',
      note: '朝は、持って出るだけになります。',
    },
  ],
  delivery: [
    {
      key: 'clearEntrance',
      phase: 'spare',
      durationMin: 5,
      text: '玄関まわりを片づける',
      note: '通り道を空けておくと、すぐにお迎えできます。',
    },
  ],
} satisfies Record<string, EventTask[]>;
