import { toSearchKey } from './searchKey';

/** Words for a spot inside or next to a place. */
const DETAIL_WORDS =
  '前 内 構内 付近 周辺 近く 集合 待ち合わせ 現地 にて で に の 北 南 東 西 中央 正面 正門 新 大 中 小 第 地下 屋上 階 号 番 室 棟 館 口 本館 別館 出口 入口 改札 ホーム 番線 新幹線 ロータリー 広場 ロビー 受付 玄関 エントランス ゲート 会議室 会議棟 教室 講堂 ホール 展示 展示場 国際展示場 会議センター 会場 駐車場 ターミナル 国内線 国際線 出発 到着 タワー メイン オフィス 本庁舎 庁舎 天守閣 天守 跡 址';

/** Words that name a kind of place. A name made of only these exists in every city. */
const GENERIC_WORDS =
  '駅 市 区 町 村 県 都 立 国立 市民 県民 総合 記念 文化 厚生 労災 済生会 赤十字 日赤 徳洲会 共済 協立 医療 メディカル センター 病院 医院 大学 女子大 付属 高校 学校 役所 役場 県庁 警察署 税務署 郵便局 図書館 公民館 体育館 美術館 博物館 動物園 会館 公園 運動 スポーツ 球場 競技場 競馬場 スタジアム 空港 港 本社 支社 本店 支店 本部 会社 工場 事務所 自宅 実家 家';

const RAIL_OPERATORS =
  'JR 東京メトロ 大阪メトロ メトロ 都営地下鉄 都営 市営地下鉄 地下鉄 新幹線 東急 京急 京王 京成 小田急 西武 東武 相鉄 名鉄 近鉄 阪急 阪神 京阪 南海 西鉄 ゆりかもめ つくばエクスプレス モノレール ゆいレール';

function buildAlternation(words: string): string {
  return words
    .split(' ')
    .map(toSearchKey)
    .sort((left, right) => right.length - left.length)
    .join('|');
}

const ROOM_NUMBER = '[\\d-]+|(?<![a-z])[a-z](?![a-z])';
const DETAIL_WORD = new RegExp(`${buildAlternation(DETAIL_WORDS)}|${ROOM_NUMBER}`, 'g');
const GENERIC_WORD = new RegExp(
  `${buildAlternation(`${GENERIC_WORDS} ${DETAIL_WORDS}`)}|${ROOM_NUMBER}`,
  'g',
);
const NAMED_EXIT_OR_ROOM = /^.{2,6}(?:口|改札|ノ間)/;
const RAIL_LINE = new RegExp(`^(?:.{2,14}線|${buildAlternation(RAIL_OPERATORS)})`);
/** Line names include these inconsistently, so they cannot select a station. */
const RAIL_KIND = /本?線$|(?:市営)?地下鉄|^メトロ|^モノレール/g;

/** Returns true when `key` is empty or names only a floor, room or exit. */
export function isDetailText(key: string): boolean {
  return key.replace(NAMED_EXIT_OR_ROOM, '').replace(DETAIL_WORD, '') === '';
}

/** Returns true when `key` is empty or an outdoor detail: 東口 or 集合, but not 教室 or ホール. */
export function isMeetingPointText(key: string): boolean {
  return key === '' || (/.口|改札|付近|周辺|集合/.test(key) && isDetailText(key));
}

/** Returns true for a key such as 中央病院 or 市役所前, which identifies no single place. */
export function isGenericName(key: string): boolean {
  return key.replace(GENERIC_WORD, '') === '';
}

/** Returns the line or operator at the start of `key`, without 線, or else an empty string. */
export function getRailLineKey(key: string): string {
  return (key.match(RAIL_LINE)?.[0] ?? '').replace(RAIL_KIND, '');
}

export function removeRailLinePrefix(key: string): string {
  return key.replace(RAIL_LINE, '');
}
