import type { EventTask } from './eventTask';
import { CHARGE_POWER_BANK, PACK_BUSINESS_CARDS } from './sharedTasks';

const CHECK_BOARDING_PASS: EventTask = {
  key: 'checkInOnline',
  phase: 'evening',
  durationMin: 5,
  text: '搭乗券とターミナルを確かめる',
  note: '出発の目安には、搭乗手続きや保安検査の時間を含んでいません。',
  isRequired: true,
};

export const TRAVEL_TASKS = {
  businessTrip: [
    {
      key: 'packForBusinessTrip',
      phase: 'evening',
      durationMin: 15,
      text: '出張の荷物をまとめる',
      note: 'パソコンと充電器、お泊まりなら着替えもお忘れなく。',
      isRequired: true,
      replaces: ['packBag'],
    },
    {
      key: 'saveItinerary',
      phase: 'evening',
      durationMin: 5,
      text: '出張の行程と連絡先を保存する',
      note: '電波の届きにくい移動中でも、すぐに確かめられます。',
    },
    PACK_BUSINESS_CARDS,
    CHARGE_POWER_BANK,
  ],
  vacation: [
    {
      key: 'packForVacation',
      phase: 'evening',
      durationMin: 20,
      text: '旅の荷物をまとめる',
      note: '着替えと洗面道具、充電器から詰めていきましょう。',
      isRequired: true,
      replaces: ['packBag'],
    },
    {
      key: 'reviewVacationPlan',
      phase: 'evening',
      durationMin: 5,
      text: '旅先での予定と帰りの便を確かめる',
      note: '予約があれば、画面を保存しておくと安心です。',
    },
    {
      key: 'checkHomeBeforeTrip',
      phase: 'door',
      durationMin: 5,
      text: '窓・火の元・エアコンを見て回る',
      note: '留守のあいだ、家のことを気にせずに過ごせます。',
    },
    CHARGE_POWER_BANK,
  ],
  overseas: [
    {
      key: 'packPassport',
      phase: 'evening',
      durationMin: 5,
      text: 'パスポートを手荷物に入れる',
      note: '入国に必要な書類も、一緒にしておきましょう。',
      isRequired: true,
    },
    CHECK_BOARDING_PASS,
    {
      key: 'confirmPassport',
      phase: 'door',
      durationMin: 1,
      text: 'パスポートを持ったか確かめる',
      note: 'こればかりは、現地では用意できません。',
      isRequired: true,
    },
    {
      key: 'prepareRoaming',
      phase: 'evening',
      durationMin: 10,
      text: '海外での通信手段と変換プラグを用意する',
      note: '着いてすぐに、地図や連絡が使えます。',
    },
  ],
  flight: [
    CHECK_BOARDING_PASS,
    {
      key: 'checkFlightStatus',
      phase: 'chores',
      durationMin: 5,
      text: '飛行機の運航状況を確かめる',
      note: '遅れや欠航が早めにわかれば、手を打てます。',
    },
    {
      key: 'sortCarryOn',
      phase: 'evening',
      durationMin: 5,
      text: '機内に持ち込む荷物を分ける',
      note: 'モバイルバッテリーは預けられないので、手荷物に入れましょう。',
    },
  ],
  shinkansen: [
    {
      key: 'checkTrainTicket',
      phase: 'evening',
      durationMin: 5,
      text: '新幹線の切符と座席を確かめる',
      note: '号車までわかっていると、ホームで迷いません。',
      isRequired: true,
    },
    {
      key: 'checkShinkansenStatus',
      phase: 'chores',
      durationMin: 5,
      text: '新幹線の運行状況を確かめる',
      note: '遅れが出ていても、早めに列車を変えられます。',
      replaces: ['checkTransitStatus'],
    },
  ],
} satisfies Record<string, EventTask[]>;
