import { classifyTitle } from '@server/butler/events/classifyTitle';

describe('classifyTitle', () => {
  it.each([
    ['祖父 三回忌', 'funeral'],
    ['ゆか結婚式💒', 'wedding'],
    ['㈱青空 最終面接', 'interview'],
    ['英検2級', 'exam'],
    ['卒論発表', 'presentation'],
    ['A社訪問', 'clientVisit'],
    ['卒園式', 'ceremony'],
    ['運動会（雨天延期）', 'sportsDay'],
    ['秋の遠足', 'schoolOuting'],
    ['保育園送り', 'nursery'],
    ['21時から絶食', 'fasting'],
    ['授業参観', 'schoolVisit'],
    ['祖母お見舞い', 'sickVisit'],
    ['歯科検診', 'dentist'],
    ['インフル予防接種', 'vaccination'],
    ['人間ドック', 'checkup'],
    ['皮膚科', 'hospital'],
    ['サッカー観戦', 'entertainment'],
    ['ゴルフコンペ', 'golf'],
    ['高尾山ハイキング', 'outdoor'],
    ['フットサル', 'sport'],
    ['新任研修', 'seminar'],
    ['2限 ミクロ経済', 'lesson'],
    ['免許更新', 'paperwork'],
    ['美容室', 'salon'],
    ['部の新年会', 'dining'],
    ['早番', 'shift'],
    ['引越し', 'moving'],
    ['週次定例', 'meeting'],
    ['お弁当の日', 'lunchBox'],
    ['燃えるゴミ', 'garbage'],
    ['結婚記念日', 'anniversary'],
    ['ES〆切', 'deadline'],
    ['宅配便', 'delivery'],
    ['山田さんと大阪出張', 'businessTrip'],
    ['帰省', 'vacation'],
    ['NH241', 'flight'],
    ['のぞみ21号', 'shinkansen'],
  ])('reads %s as %s', (title, kind) => {
    expect(classifyTitle(title)).toEqual([kind]);
  });

  it.each([
    'ＭＴＧ',
    'Mtg',
    'ﾐｰﾃｨﾝｸﾞ',
    'ミ-ティング',
    'みーてぃんぐ',
    '打合せ',
    '　打ち合わせ　',
    '１ｏｎ１',
  ])('reads the spelling %s as a meeting', (title) => {
    expect(classifyTitle(title)).toEqual(['meeting']);
  });

  it.each([
    ['面接官（中途）', 'interviewing'],
    ['ポチ 動物病院', 'vet'],
    ['病院 夜勤', 'shift'],
    ['結婚式の二次会', 'dining'],
    ['1歳半健診', 'hospital'],
    ['結婚式の打ち合わせ', 'meeting'],
    ['第3会議室 営業会議', 'meeting'],
    ['面接対策セミナー', 'seminar'],
    ['TOEIC 申込締切', 'deadline'],
    ['歯医者予約', 'dentist'],
  ])('reads the ambiguous title %s as %s', (title, kind) => {
    expect(classifyTitle(title)).toEqual([kind]);
  });

  it.each([
    'プレゼント',
    'ドライブ',
    'ライブラリ更新',
    'アップデート',
    'スプリントプランニング',
    'デパート',
    '結合試験',
    '市民病院前 集合',
    'お薬飲み',
    '会議室予約',
  ])('ignores the keyword inside %s', (title) => {
    expect(classifyTitle(title)).toEqual([]);
  });

  it.each([
    '出張精算',
    '新幹線予約',
    'プレゼン資料作成',
    '試験勉強',
    '歯医者に電話',
    '歯医者予約する',
    '引っ越し見積もり',
    '健康診断の結果',
    '空港 見送り',
    'ジム解約',
    '面接 結果連絡',
  ])('treats %s as an errand about an event', (title) => {
    expect(classifyTitle(title)).toEqual([]);
  });

  it.each(['【中止】運動会', 'ジム休み', '夜勤明け', 'お弁当なし', '夫 出張', '山田さん 大阪出張'])(
    'gives no kind to %s, which the user does not attend',
    (title) => {
      expect(classifyTitle(title)).toEqual([]);
    },
  );

  it('adds the travel kinds to the activity', () => {
    expect(classifyTitle('福岡出張 ANA241 商談')).toEqual([
      'clientVisit',
      'businessTrip',
      'flight',
    ]);
  });
});
