// Patterns match a title after NFKC normalisation and lowercasing. A katakana keyword also
// matches in hiragana. In each table the first match wins, so specific kinds come first.

/** Activities that need the user somewhere else, unless the event is online. */
export const OUTING_PATTERNS = {
  funeral: /葬儀|葬式|告別式|通夜|法事|法要|[回周]忌|四十九日|納骨/,
  wedding: /結婚式|披露宴|挙式|ウ[ェエ]ディング|\bwedding\b/,
  interviewing: /面接(官|担当|対応|同席)|(候補者|応募者)\S{0,3}面[接談]/,
  interview:
    /面接(?!の?(練習|対策))|カジュアル面談|[次終]選考|(会社|企業)説明会|合説|o[bg]訪問|job interview|\binterview (w\/|with|at)/,
  exam: /試験|入試|模試|受験(?![料票])|考査|検定(?!料)|[英漢]検|(簿記|fp)\s?\d級|toeic|toefl|ielts|(期末|中間|定期|共通|実力|小)テスト/,
  presentation:
    /プレゼン(?!ト|の?練習)|登壇|ピッチ(?![ャン])|報告会|(研究|成果|卒論|修論|学会|ゼミ|中間|最終)発表|presentation/,
  clientVisit:
    /商談|ご提案|来社|客先(打ち?合|会議|mtg)?|往訪|(?<!家庭)訪問(?![看介診])|外回り|アポ(?!ロ)|挨拶(回|まわ)り/,
  ceremony: /(入学|卒業|入園|卒園|入社|内定|成人|表彰|授賞)式|式典|七五三|宮参り/,
  sportsDay: /運動会|体育祭/,
  schoolOuting: /遠足|校外学習|社会科見学|芋(掘|ほ)り/,
  schoolVisit:
    /参観|保護者(会|面談)|[三二]者(面|懇)談|学級懇談|\bpta|個人懇談|学芸会|お?遊戯会|学校説明会/,
  nursery: /(保育[園所]|幼稚園|こども園)[のへに]?\s?(送り|送迎|送る)|登園/,
  vet: /動物病院|獣医|狂犬病|トリミング|(犬|猫|ペット)の?\s?(病院|通院|ワクチン|予防接種)/,
  sickVisit: /見舞い?(?!金)/,
  dentist: /歯医者|はいしゃ|歯科|デンタル|抜歯|親知らず|dentist/,
  vaccination: /予防(接種|注射)|ワクチン/,
  checkup:
    /健康診断|人間ドッ[クグ]|(?<!(妊婦|[歳才月]半?児?|乳幼?児|産後)\s?)健診|[胃腸]カメラ|内視鏡/,
  hospital:
    /病院|医院|クリニック|通院|診察|受診|[検健]診|(内|外|眼|皮膚|皮フ|耳鼻|咽喉|小児|婦人)科|リハビリ|採血|(血液|mri|\bct|エコー)\s?検査|[接整]骨院/,
  entertainment:
    /観戦|(?<!ド)ライ[ブヴ](?!ラリ)|\blive\b|コンサート|(?<!マニ)フェス|観劇|舞台(?![裏装])|ミュージカル|演奏会|公演|映画|美術館|水族館|動物園|遊園地|ディズニー|\busj\b/,
  golf: /ゴルフ|\bgolf\b|打ちっ(ぱな|放)し/,
  outdoor:
    /登山|山登り|ハイキング|(?<!ブート)キャンプ|(?<!お)釣り|\bbbq\b|バーベキュー|(?<!ウ[イィ])スキー(?![マム])|スノー?ボ/,
  sport:
    /ジム(?![ニシ])|\bgym\b|筋トレ|ヨガ|ピラティス|テニス|サッカー|フットサル|野球|バスケ(?!ット$)|バレー|バ[ドト]ミントン|卓球|水泳|スイミング|プール|(?<!プ)ランニング(?!コスト)|ジョギング|マラソン|試合|朝練|部活/,
  seminar: /研修|セミナー|ウェビナー|講習|講演|勉強会|学会|展示会|カンファレンス|ワークショップ/,
  lesson: /授業|講義|ゼミ|[1-7]限|レッスン|英会話|稽古|塾|教習/,
  paperwork:
    /役所|役場|税務署|車検|年金事務所|ハローワーク|免許証?の?\s?更新|(パスポート|マイナ\S*)の?\s?(申請|受|更新)/,
  salon: /美容[院室]|床屋|散髪|理[容髪]|ヘア(カット|カラー|サロン|セット)|カット\W?カラー/,
  dining:
    /会食|飲み(会|$|\s|@)|[歓送]迎会|送別会|忘年会|新年会|懇親会|暑気払い|納会|[2二]次会|同窓会|女子会|合コン|焼き?肉|とご(はん|飯)|食事会|宴会|接待|ディナー|(?<![ブフ])ランチ(?!ャ)|(?<!アップ|バリ)デート|dinner|lunch/,
  shift: /出勤|出社|(?<![ロガラ])バイト|パート(?![ナ\d])|シフト|[早遅]番|[日夜]勤|当直|インターン/,
} satisfies Record<string, RegExp>;

/** Activities that start on time but may take place at home. */
export const APPOINTMENT_PATTERNS = {
  moving: /引っ?越/,
  meeting:
    /会議|打ち?合|うちあわせ|ミーティング|mtg|meeting|1\s?on\s?1|面談|定例|スクラム|standup|(取締役|役員|理事|委員|全社|総)会|朝会|朝礼|来客|キックオフ|レビュー(?!対応)/,
} satisfies Record<string, RegExp>;

/** Calendar entries that do not occupy the user. */
export const REMINDER_PATTERNS = {
  garbage:
    /(?<!人)ゴミ(?![箱袋拾])|(資源|古紙|廃品|(段|ダン)ボール|ペットボトル)の?(回収|日)|ビン[・ ]?(缶|カン)/,
  anniversary: /誕生[日会]|(?<!(建国|憲法|創立|開校))記念日|バースデ[ーイ]|birthday|[母父]の日/,
  deadline: /締め?切|〆切?|しめきり|納期|提出|期限/,
  delivery:
    /宅配|宅急便|ヤマト運輸|クロネコ|佐川急便|ゆうパック|配達|(荷物|家具|家電)の?\s?(受け?取|搬入)|(ガス|消防|設備|排水管)\S{0,2}(点検|清掃)/,
} satisfies Record<string, RegExp>;

/** A remark about meals adds to the activity: 「遠足（お弁当）」, 「内科 朝食抜き」. */
export const MEAL_PATTERNS = {
  fasting: /絶飲?食|(朝食|朝ご(はん|飯)|食事)[はを]?\s?(抜|ぬき|禁止|食べない|とらない)|空腹時/,
  lunchBox: /弁当(?![屋箱付]|つき|支給)/,
} satisfies Record<string, RegExp>;

/** A trip and its transport add to the activity: 「福岡出張 ANA241 商談」 has three kinds. */
export const TRIP_PATTERNS = {
  businessTrip: /出張(?![所費買])/,
  vacation: /旅行(?!会社|代理店)|帰省|合宿|[\d一二三]泊/,
} satisfies Record<string, RegExp>;

export const TRANSPORT_PATTERNS = {
  overseas:
    /国際線|出国|渡航|(海外|ハワイ|グアム|韓国|ソウル|台湾|台北|上海|北京|香港|タイ|バンコク|ベトナム|シンガポール|インド|アメリカ|米国|ヨーロッパ|欧州|ロンドン|パリ|ドイツ)へ?\s?(出張|旅行|行き)/,
  flight:
    /フライト|飛行機|搭乗|空港(?!線)|flight|\b(ana|jal|nh|jl)\s?\d{2,4}|(羽田|成田|伊丹|関空)\s?[\d:]*\s?(発|→)/,
  shinkansen:
    /新幹線|(のぞみ|ひかり|こだま|はやぶさ|かがやき|やまびこ|みずほ|さくら)\s?\d+(号|$|\s)|のぞみ\s?[\d:]+発/,
} satisfies Record<string, RegExp>;

export type EventKind =
  | keyof typeof OUTING_PATTERNS
  | keyof typeof APPOINTMENT_PATTERNS
  | keyof typeof REMINDER_PATTERNS
  | keyof typeof MEAL_PATTERNS
  | keyof typeof TRIP_PATTERNS
  | keyof typeof TRANSPORT_PATTERNS;

/** Without a place these may well happen at home and at any time: 朝ヨガ, ランチ, 映画. */
const CASUAL_KINDS: EventKind[] = ['sport', 'dining', 'entertainment'];

export function isTravelKind(kind: EventKind): boolean {
  return kind in TRIP_PATTERNS || kind in TRANSPORT_PATTERNS;
}

/** True when the kind alone, without a place, shows that the user goes out. */
export function isOutingKind(kind: EventKind): boolean {
  return (kind in OUTING_PATTERNS && !CASUAL_KINDS.includes(kind)) || isTravelKind(kind);
}

export function isAppointmentKind(kind: EventKind): boolean {
  return kind in APPOINTMENT_PATTERNS;
}

export function isReminderKind(kind: EventKind): boolean {
  return kind in REMINDER_PATTERNS || kind in MEAL_PATTERNS;
}
