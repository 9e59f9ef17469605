import {
  APPOINTMENT_PATTERNS,
  OUTING_PATTERNS,
  REMINDER_PATTERNS,
  TRANSPORT_PATTERNS,
  TRIP_PATTERNS,
  type EventKind,
} from './eventKinds';

interface KindMatcher {
  kind: EventKind;
  pattern: RegExp;
}

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** A title has at most one kind from each group. */
const MATCHER_GROUPS = [
  { ...OUTING_PATTERNS, ...APPOINTMENT_PATTERNS, ...REMINDER_PATTERNS },
  TRIP_PATTERNS,
  TRANSPORT_PATTERNS,
].map(compileMatchers);

const CANCELLATION = compilePattern(
  /(?<!(雨天時?は?|雨なら))(中止|延期)|キャンセル(?!待|不可|料)|欠席|不参加|休講/,
);

/** Phrases that contain a keyword but name a room, a stop, a holiday or someone else's plan. */
const FALSE_KEYWORDS = [
  /(会議|面接|研修|講義|診察)室|ミーティング(ルーム|スペース)|(病院|役所|役場|空港)(前|駅)/,
  /(単体|結合|総合|負荷|性能|受け?入れ?|動作|耐久|臨床)試験|試験(運用|導入|監督|環境)|試験場/,
  /天皇誕生日|(賞味|消費|有効)期限|[アデ]パート|ライブ配信|シフト(?=提出)/,
  /(夫|妻|旦那|主人|息子|娘|[部課社]長|さん)[のは:]?\s?\p{sc=Han}{0,4}(出張|旅行|合宿)(?!に?同行)/u,
  /(夫|妻|旦那|主人)[のは:]?\s?(飲み会|ゴルフ|夜勤|出社)/,
].map(compilePattern);

/** Text after a keyword that makes the entry an errand about the event, such as 出張精算. */
const ERRAND_SUFFIXES = [
  /^\s?\p{L}{0,5}(準備|手配|申し?込み?|精算|申請|作成|調整|対策|勉強|購入|計画|返信|振り?込み?|支払い?|電話|問い?合わ?せ|買う|選び|探し)(する)?(?!\p{L})/u,
  /^\s?\p{L}{0,5}(予約を?(する|取|とる|入れ|変更|開始)|締め?切|〆|期限)/u,
  /^(の|についての?)?(打ち?合|会議|ミーティング|mtg|相談|報告(?!会)|結果|合格発表)/,
  /^[のは]?\s?(お?休み|なし|無し|不要|いらない)/,
].map(compilePattern);

const BOOKING_SUFFIX = compilePattern(/^\s?\p{L}{0,5}予約(?!済|あり|番号)/u);

/** For these kinds 予約 names the appointment itself: 歯医者予約 is a visit to the dentist. */
const BOOKED_KINDS: EventKind[] = ['vet', 'dentist', 'vaccination', 'checkup', 'hospital', 'salon'];

/** Returns the kinds that `title` names, the activity first; empty when it names none. */
export function classifyTitle(title: string): EventKind[] {
  const normalizedTitle = normalizeTitle(title);
  if (containsMatch(normalizedTitle, CANCELLATION)) return [];
  const text = FALSE_KEYWORDS.reduce((rest, phrase) => rest.replace(phrase, ' '), normalizedTitle);
  return MATCHER_GROUPS.flatMap(
    (matchers) => matchers.find((matcher) => matchesKind(text, matcher))?.kind ?? [],
  );
}

function matchesKind(text: string, { kind, pattern }: KindMatcher): boolean {
  if (!containsMatch(text, pattern)) return false;
  return [...text.matchAll(pattern)].some(
    (match) => !isErrand(kind, text.slice(match.index + match[0].length)),
  );
}

function isErrand(kind: EventKind, suffix: string): boolean {
  if (ERRAND_SUFFIXES.some((pattern) => containsMatch(suffix, pattern))) return true;
  return !BOOKED_KINDS.includes(kind) && containsMatch(suffix, BOOKING_SUFFIX);
}

/** Unlike `RegExp.test`, `search` keeps no `lastIndex` state in a global pattern. */
function containsMatch(text: string, pattern: RegExp): boolean {
  return text.search(pattern) >= 0;
}

function normalizeTitle(title: string): string {
  return convertToKatakana(title.normalize('NFKC').toLowerCase())
    .replace(/(?<=[ァ-ヶ])[\p{Pd}−]/gu, 'ー')
    .replace(/[\s\p{Extended_Pictographic}]+/gu, ' ')
    .trim();
}

function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}

function compilePattern({ source, flags }: RegExp): RegExp {
  return new RegExp(convertToKatakana(source), `${flags}g`);
}

function compileMatchers(patterns: Partial<Record<EventKind, RegExp>>): KindMatcher[] {
  return Object.entries(patterns).map(([kind, pattern]) => ({
    kind: kind as EventKind,
    pattern: compilePattern(pattern),
  }));
}
