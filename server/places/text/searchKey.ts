import { kanji2number } from '@geolonia/japanese-numeral';
import { convertToKatakana } from '@server/text/convertToKatakana';

/** Each pair is a variant character followed by its standard form. */
const VARIANT_PAIRS =
  '澤沢 濱浜 邊辺 邉辺 﨑崎 嵜崎 髙高 龍竜 條条 國国 學学 藝芸 應応 惠恵 檜桧 舘館 會会 廣広 櫻桜 眞真 德徳 冨富 瀧滝 淵渕 曾曽 藪薮 籠篭 諫諌 竈釜 竃釜 麴麹 靜静 萬万 榮栄 驛駅 溪渓 鐵鉄 附付 之ノ ヶケ ヵカ ッツ ヂジ ヅズ ōo ūu';
const STANDARD_CHARACTERS = new Map(VARIANT_PAIRS.split(' ').map((pair) => [pair[0], pair[1]]));
const VARIANT_CHARACTER = new RegExp(`[${[...STANDARD_CHARACTERS.keys()].join('')}]`, 'g');

const NUMERAL = '[\\d一二三四五六七八九十]';
export const KANJI_NUMBER = '(?:[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])';
const NUMBER_SEPARATOR = new RegExp(`(?<=${NUMERAL})[\\p{Pd}−─ーノ](?=${NUMERAL})`, 'gu');
const ADDRESS_KANJI_NUMBER = new RegExp(
  `${KANJI_NUMBER}(?=[丁条線番号階-]|地割|ノ町)|(?<=[-第])${KANJI_NUMBER}`,
  'g',
);
const SEGMENT_SEPARATOR = /[^\p{L}\p{N}-]+|(?<!\d)-|-(?!\d)|(?<=\d-\d+)(?=[^\d-])/u;
/** Spellings with and without these are both in use: 霞が関, 市ケ谷 and 市谷, 四ツ谷 and 四谷. */
const OPTIONAL_PARTICLE = /[ケガ](?![駅字])(?=[一-鿿])|(?<=[一-鿿])ツ(?=[一-鿿])/g;
/** Most names have none of these and are their own key, which shortens the loading of the tables. */
const FOLDABLE_CHARACTER = new RegExp(`[^一-鿿]|${NUMERAL}|${VARIANT_CHARACTER.source}`);

/** Unifies character width, case, kana, variant kanji and the numbers of an address. */
export function foldSpelling(text: string): string {
  return convertToKatakana(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(VARIANT_CHARACTER, (character) => STANDARD_CHARACTERS.get(character) ?? character)
    .replace(NUMBER_SEPARATOR, '-')
    .replace(ADDRESS_KANJI_NUMBER, (numeral) => String(kanji2number(numeral)));
}

/** Splits `text` at spaces and punctuation, and returns the search key of each segment. */
export function toSearchSegments(text: string): string[] {
  return foldSpelling(text)
    .replace(OPTIONAL_PARTICLE, '')
    .split(SEGMENT_SEPARATOR)
    .filter((segment) => segment !== '');
}

export function toSearchKey(name: string): string {
  return FOLDABLE_CHARACTER.test(name) ? toSearchSegments(name).join('') : name;
}

/** Addresses include or omit the prefixes 大字 and 字 freely. */
export function removeSectionPrefixes(text: string): string {
  return text.replace(/大?字/g, '');
}

/** The `towns` table stores these keys, so a change to them requires a migration. */
export function toTownKey(townName: string): string {
  return removeSectionPrefixes(toSearchKey(townName));
}
