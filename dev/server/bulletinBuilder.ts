// Builds VPFD51 documents with the element structure of the Japan Meteorological Agency's files.
import { millisecondsInHour } from 'date-fns/constants';

const DEFAULT_AREA = {
  code: '130010',
  /** Null omits the area's temperature station. */
  stationCode: '44132' as string | null,
  /** One value per 3 hours from `startTime`. */
  weather: ['晴れ', 'くもり', '雨', '雪'],
  temperatures: ['3', '7', '10', '-1'],
  /** One value per 6 hours from `startTime`. */
  probabilities: ['10', '70'],
  /** One value per day from `startTime`. */
  sentences: ['晴れ　後　雨'],
  minTemperatures: ['2'],
  maxTemperatures: ['11'],
};
type BulletinArea = typeof DEFAULT_AREA;

const DEFAULT_BULLETIN = {
  title: '東京都府県天気予報',
  status: '通常',
  infoType: '発表',
  sentTime: '2027-01-11T19:35:00Z',
  issueTime: '2027-01-12T05:00:00+09:00',
  startTime: '2027-01-12T06:00:00+09:00',
  areas: [{}] as Partial<BulletinArea>[],
};
export type BulletinOptions = Partial<typeof DEFAULT_BULLETIN>;

const TIME_DEFINE_COUNT = 16;

function renderValues(tagName: string, values: string[]): string {
  return values
    .map((value, index) => `<${tagName} refID="${index + 1}">${value}</${tagName}>`)
    .join('');
}

function renderProperty(type: string, valueName: string, values: string[]): string {
  const part = `<${valueName}Part>${renderValues(`jmx_eb:${valueName}`, values)}</${valueName}Part>`;
  return values.length > 0 ? `<Property><Type>${type}</Type>${part}</Property>` : '';
}

function renderSentenceProperty(sentences: string[]): string {
  const elements = sentences.map((sentence) => `<Sentence>${sentence}</Sentence>`);
  const parts = renderValues('WeatherForecastPart', elements);
  return `<Property><Type>天気</Type><DetailForecast>${parts}</DetailForecast></Property>`;
}

export function buildBulletinXml(options: BulletinOptions = {}): string {
  const bulletin = { ...DEFAULT_BULLETIN, ...options };
  const areas = bulletin.areas.map((area) => ({ ...DEFAULT_AREA, ...area }));

  function renderSeries(
    locationTag: 'Area' | 'Station',
    stepHours: number,
    renderProperties: (area: BulletinArea) => string,
  ): string {
    const timeDefines = Array.from({ length: TIME_DEFINE_COUNT }, (_, index) => {
      const time = new Date(
        Date.parse(bulletin.startTime) + index * stepHours * millisecondsInHour,
      );
      return `<TimeDefine timeId="${index + 1}"><DateTime>${time.toISOString()}</DateTime></TimeDefine>`;
    });
    const items = areas.map((area) => {
      const code = locationTag === 'Area' ? area.code : area.stationCode;
      const location = `<${locationTag}><Code>${code}</Code></${locationTag}>`;
      return code ? `<Item><Kind>${renderProperties(area)}</Kind>${location}</Item>` : '';
    });
    return `<MeteorologicalInfos><TimeSeriesInfo>
      <TimeDefines>${timeDefines.join('')}</TimeDefines>${items.join('')}
    </TimeSeriesInfo></MeteorologicalInfos>`;
  }

  const sections = [
    renderSeries('Area', 24, (area) => renderSentenceProperty(area.sentences)),
    renderSeries('Area', 6, (area) =>
      renderProperty('降水確率', 'ProbabilityOfPrecipitation', area.probabilities),
    ),
    renderSeries(
      'Station',
      24,
      (area) =>
        renderProperty('朝の最低気温', 'Temperature', area.minTemperatures) +
        renderProperty('日中の最高気温', 'Temperature', area.maxTemperatures),
    ),
    renderSeries('Area', 3, (area) => renderProperty('３時間内卓越天気', 'Weather', area.weather)),
    renderSeries('Station', 3, (area) =>
      renderProperty('３時間毎気温', 'Temperature', area.temperatures),
    ),
  ];

  return `<?xml version="1.0" encoding="UTF-8"?>
<Report xmlns="http://xml.kishou.go.jp/jmaxml1/">
  <Control><DateTime>${bulletin.sentTime}</DateTime><Status>${bulletin.status}</Status></Control>
  <Head xmlns="http://xml.kishou.go.jp/jmaxml1/informationBasis1/">
    <Title>${bulletin.title}</Title>
    <ReportDateTime>${bulletin.issueTime}</ReportDateTime>
    <InfoType>${bulletin.infoType}</InfoType>
    <InfoKind>府県天気予報</InfoKind>
  </Head>
  <Body xmlns:jmx_eb="http://xml.kishou.go.jp/jmaxml1/elementBasis1/">
    ${areas.length > 0 ? sections.join('\n') : ''}
  </Body>
</Report>`;
}
