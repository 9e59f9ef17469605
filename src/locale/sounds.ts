import type { SoundId } from '~/domain/sound/catalog';

export const SOUND_NAMES: Record<SoundId, string> = {
  morning_light: '朝の光',
  birdsong: '小鳥のさえずり',
  marimba: 'マリンバ',
  music_box: 'オルゴール',
  bright_bell: '明るいベル',
  rain: '雨音',
  waves: '波の音',
  brown_noise: 'ブラウンノイズ',
  stream: 'せせらぎ',
  wind: '風の音',
  campfire: 'たき火',
  bell_crickets: '鈴虫',
  wind_chimes: '風鈴',
  night_train: '夜行列車',
  fan: '扇風機',
  water_harp: '水琴窟',
  distant_thunder: '遠雷',
};

export const SOUND_TEXT = {
  subtitle: '選んだ音を、眠るときに流します。',
  ambientSound: '眠るときのサウンド',
  none: 'なし',
  selected: '今夜のサウンド',
  select: 'タップして選ぶ',
  locked: 'プレミアム',
  play: (name: string): string => `${name}を試聴`,
  stop: (name: string): string => `${name}の試聴を止める`,
  volume: 'サウンドの音量',
  timer: 'タイマー',
  timerOption: (timerMin: number | null): string => (timerMin === null ? 'オフ' : `${timerMin}分`),
  timerOffHint: 'タイマーがオフのときは、起こす時間帯の少し前まで流します。',
};
