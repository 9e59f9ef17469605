import type { EventTask } from './eventTask';

export const PACK_BUSINESS_CARDS: EventTask = {
  key: 'packBusinessCards',
  phase: 'evening',
  durationMin: 5,
  text: '名刺の残りを確かめて補充する',
  note: '少し多めに入れておくと、ご挨拶の場で困りません。',
};

export const CHARGE_POWER_BANK: EventTask = {
  key: 'chargePowerBank',
  phase: 'evening',
  durationMin: 5,
  text: 'モバイルバッテリーを充電する',
  note: '外にいる時間が長くても、電池の残りを気にせずに過ごせます。',
};

export const PACK_INSURANCE_CARD: EventTask = {
  key: 'packInsuranceCard',
  phase: 'evening',
  durationMin: 5,
  text: 'マイナ保険証・診察券・お薬手帳をそろえる',
  note: 'ひとまとめにしておくと、受付で慌てません。',
  isRequired: true,
};

export const FILL_WATER_BOTTLE: EventTask = {
  key: 'fillWaterBottle',
  phase: 'spare',
  durationMin: 5,
  text: '水筒に飲み物を用意する',
  note: '体を動かす日は、少し多めにあると安心です。',
};

export const FREE_CAMERA_STORAGE: EventTask = {
  key: 'freeCameraStorage',
  phase: 'evening',
  durationMin: 5,
  text: '写真を撮れるよう空き容量を確かめる',
  note: 'せっかくの場面を、撮り逃さずにすみます。',
};
