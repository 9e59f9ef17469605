import { convertToKatakana } from '@server/text/convertToKatakana';
import {
  APPOINTMENT_PATTERNS,
  MEAL_PATTERNS,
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

/** A title has at most one kind from each group. */
const MATCHER_GROUPS = [
  { ...OUTING_PATTERNS, ...APPOINTMENT_PATTERNS, ...REMINDER_PATTERNS },
  MEAL_PATTERNS,
  TRIP_PATTERNS,
  TRANSPORT_PATTERNS,
].map(compileMatchers);

const CANCELLATION =
  /(?<!(雨天時?は?|雨なら))(中止|延期)|キャンセル(?!待|不可|料)|欠席|不参加|休講/;

/** Phrases that contain a keyword but mean something else: a room, a workplace, another's plan. */
const FALSE_POSITIVE_PATTERNS = [
  /(会議|面接|研修|講義|診察)室|ミーティング(ルーム|スペース)|(病院|役所|役場|空港)(前|駅)/g,
  /(単体|結合|総合|負荷|性能|受け?入れ?|動作|耐久|臨床)試験|試験(運用|導入|監督|環境)|試験場/g,
  /(病院|医院|クリニック|歯科)(?=\s?(訪問|[日夜]勤|勤務|当直|バイト|実習))/g,
  /天皇誕生日|(賞味|消費|有効)期限|[アデ]パート|ライブ配信|薬\s?飲み|シフト(?=提出)/g,
  /(夜勤|当直)明け|(結婚式|披露宴)(?=の?\s?([2二]次会|前撮り))/g,
  /(夫|妻|旦那|主人|息子|娘|[部課社]長|さん)[のは:]?\s?\p{sc=Han}{0,4}(出張|旅行|合宿)(?!に?同行)/gu,
  /(夫|妻|旦那|主人|パパ|ママ)[のは:]?\s?(飲み会|ゴルフ|夜勤|出社)/g,
];

/** Text after a keyword that makes the entry an errand about the event, such as 出張精算. */
const ERRAND_SUFFIXES = [
  /^\s?\p{L}{0,5}(準備|手配|申し?込み?|精算|申請|作成|調整|対策|勉強|購入|計画|返信|振り?込み?|支払い?|電話|問い?合わ?せ|見積も?り?|注文|登録|解約|退会|買う|取る|選び|探し)(する)?(?!\p{L})/u,
  /^\s?\p{L}{0,5}(予約を?(する|取|とる|入れ|変更|開始)|締め?切|〆|期限)/u,
  /^(の|についての?)?(打ち?合|会議|ミーティング|mtg|相談|報告(?!会))/,
  /^の?\s?(結果|合格発表)/,
  /^[のへに]?\s?(お?迎え|見?送り|送迎|交通規制)/,
  /^[のは]?\s?(お?休み|なし|無し|不要|いらない)/,
];

const BOOKING_SUFFIX = /^\s?\p{L}{0,5}予約(?!済|あり|番号)/u;

/** For these kinds 予約 names the appointment itself: 歯医者予約 is a visit to the dentist. */
const BOOKED_KINDS: EventKind[] = ['vet', 'dentist', 'vaccination', 'checkup', 'hospital', 'salon'];

/** Returns the kinds that `title` names, the activity first; empty when it names none. */
export function classifyTitle(title: string): EventKind[] {
  const normalizedTitle = normalizeTitle(title);
  if (CANCELLATION.test(normalizedTitle)) return [];
  const text = FALSE_POSITIVE_PATTERNS.reduce(
    (rest, phrase) => rest.replace(phrase, ' '),
    normalizedTitle,
  );
  const spellings = [...new Set([text, convertToKatakana(text)])];
  return MATCHER_GROUPS.flatMap(
    (matchers) => matchers.find((matcher) => matchesKind(text, spellings, matcher))?.kind ?? [],
  );
}

function matchesKind(text: string, spellings: string[], { kind, pattern }: KindMatcher): boolean {
  const spelling = spellings.find((candidate) => candidate.search(pattern) >= 0);
  if (spelling === undefined) return false;
  return [...spelling.matchAll(pattern)].some(
    (match) => !isErrand(kind, text.slice(match.index + match[0].length)),
  );
}

function isErrand(kind: EventKind, suffix: string): boolean {
  if (ERRAND_SUFFIXES.some((pattern) => pattern.test(suffix))) return true;
  return !BOOKED_KINDS.includes(kind) && BOOKING_SUFFIX.test(suffix);
}

/** A dash after katakana is a mistyped long vowel mark, as in ミ-ティング. */
function normalizeTitle(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=[ァ-ヶ])[\p{Pd}−]/gu, 'ー')
    .replace(/[\s\p{Extended_Pictographic}]+/gu, ' ')
    .trim();
}

function compileMatchers(patterns: Partial<Record<EventKind, RegExp>>): KindMatcher[] {
  return Object.entries(patterns).map(([kind, pattern]) => ({
    kind: kind as EventKind,
    pattern: new RegExp(pattern, 'g'),
  }));
}
