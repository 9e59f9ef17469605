import type { EventTask } from './eventTask';
import { PACK_INSURANCE_CARD } from './sharedTasks';

const FOOD_AND_DRINK_KEYS = [
  'eatBreakfast',
  'prepareBreakfast',
  'drinkWater',
  'enjoyMorningDrink',
  'drinkCaffeineFree',
  'prepareColdDrink',
  'packSnack',
];

export const HEALTH_TASKS = {
  hospital: [
    PACK_INSURANCE_CARD,
    {
      key: 'noteDoctorQuestions',
      phase: 'evening',
      durationMin: 5,
      text: '先生に伝えたいことをメモする',
      note: '短い診察時間でも、聞き忘れを防げます。',
      appliesOnline: true,
    },
  ],
  dentist: [
    PACK_INSURANCE_CARD,
    {
      key: 'noteDentalConcerns',
      phase: 'evening',
      durationMin: 5,
      text: '歯のことで気になる点をメモする',
      note: '診てもらう前に、落ち着いて伝えられます。',
    },
  ],
  checkup: [
    {
      key: 'readCheckupGuide',
      phase: 'earlyEvening',
      durationMin: 5,
      text: '検査の案内で食事の決まりを確かめる',
      note: '検査によっては、前の晩から飲食が制限されます。',
      isRequired: true,
      replaces: [...FOOD_AND_DRINK_KEYS, 'checkFastingRules'],
    },
    {
      key: 'packCheckupForms',
      phase: 'evening',
      durationMin: 10,
      text: '問診票を書いて提出物をそろえる',
      note: '朝食は段取りに入れていません。飲食やお薬は、受診先の案内に従ってください。',
      isRequired: true,
    },
    {
      key: 'chooseCheckupClothes',
      phase: 'evening',
      durationMin: 5,
      text: '脱ぎ着しやすい服を出しておく',
      note: '金具の少ない服だと、検査の着替えが楽です。',
      replaces: ['layOutClothes'],
    },
  ],
  fasting: [
    {
      key: 'checkFastingRules',
      phase: 'earlyEvening',
      durationMin: 5,
      text: '何時から飲食を控えるか確かめる',
      note: '朝食は段取りに入れていません。お水やお薬は、受診先の案内に従ってください。',
      isRequired: true,
      replaces: FOOD_AND_DRINK_KEYS,
    },
  ],
  vaccination: [
    {
      key: 'fillVaccinationForm',
      phase: 'evening',
      durationMin: 5,
      text: '予診票と本人確認書類をそろえる',
      note: 'お子さまの接種なら、母子手帳もお忘れなく。',
      isRequired: true,
    },
    {
      key: 'chooseLooseSleeves',
      phase: 'evening',
      durationMin: 5,
      text: '腕を出しやすい服を出しておく',
      note: '接種のときに、着替えずにすみます。',
      replaces: ['layOutClothes'],
    },
  ],
  vet: [
    {
      key: 'preparePetCarrier',
      phase: 'evening',
      durationMin: 5,
      text: 'キャリーやリードを出しておく',
      note: '診察券や証明書も、そばに置いておきましょう。',
    },
    {
      key: 'notePetCondition',
      phase: 'spare',
      durationMin: 5,
      text: 'ペットの最近の様子をメモする',
      note: '気になることを、漏れなく伝えられます。',
      appliesOnline: true,
    },
  ],
  sickVisit: [
    {
      key: 'checkVisitingHours',
      phase: 'evening',
      durationMin: 5,
      text: '面会時間と差し入れの決まりを確かめる',
      note: 'お花や食べ物は、持ち込めないこともあります。',
    },
  ],
} satisfies Record<string, EventTask[]>;
