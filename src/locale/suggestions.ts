import { HEAVY_SNORING_MIN, type Suggestion } from '~/domain/trends/suggestions';
import { formatDuration, formatLevel } from './format';

export const SUGGESTION_TEXT = {
  title: 'よく眠るためのヒント',
  none: 'この夜の記録には、気になる点は見つかりませんでした。',
};

interface SuggestionText {
  evidence: string;
  advice: string;
}

export function describeSuggestion(suggestion: Suggestion): SuggestionText {
  switch (suggestion.kind) {
    case 'heavySnoring':
      return {
        evidence: `最近の${suggestion.nightCount}晩のうち${suggestion.matchCount}晩で、いびきが${formatDuration(HEAVY_SNORING_MIN)}以上ありました`,
        advice: '長いいびきが続くときは、一度、医師などの専門家に相談してみてください。',
      };
    case 'wakeupsAfterNoise':
      return {
        evidence: `途中で目が覚めた${suggestion.wakeups}回のうち${suggestion.matchCount}回は、物音の直後でした`,
        advice: '窓やドアを閉める、耳栓を使うなど、物音を遠ざける工夫を試してみましょう。',
      };
    case 'recurringNoise':
      return {
        evidence: `最近の${suggestion.nightCount}晩のうち${suggestion.matchCount}晩で、${suggestion.hour}時台に物音がありました`,
        advice: '家電のタイマーや配達など、その時間に決まって鳴る音がないか確かめてみましょう。',
      };
    case 'loudRoom':
      return {
        evidence: `部屋の音が、一晩を通して ${formatLevel(suggestion.medianDb)} ほどありました`,
        advice: 'エアコンや換気扇を弱める、厚手のカーテンにするなど、続く音を減らしてみましょう。',
      };
    case 'longLatency':
      return {
        evidence: `寝つくまでに${formatDuration(suggestion.latencyMin)}かかりました`,
        advice: '寝る前は照明を落とし、画面から離れて過ごしてみましょう。',
      };
    case 'irregularBedtime':
      return {
        evidence: `最近の${suggestion.nightCount}晩で、寝る時刻に平均${formatDuration(suggestion.deviationMin)}のばらつきがありました`,
        advice: '就寝リマインダーを目安に、休みの日も同じころに布団に入ってみましょう。',
      };
  }
}
