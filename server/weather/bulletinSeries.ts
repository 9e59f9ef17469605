import type { XmlProperty, XmlTimeSeries } from './bulletinXml';

export interface TimedValue {
  startAt: number;
  text: string;
}

/** Values by area code or station code, with the codes in document order. */
type Series = Map<string, TimedValue[]>;

export interface BulletinSeries {
  threeHourWeather: Series;
  dailySentence: Series;
  dailyCode: Series;
  precipitation: Series;
  threeHourTemperature: Series;
  minTemperature: Series;
  maxTemperature: Series;
}

type ValueSelector = (property: XmlProperty) => { refID: string; text?: string }[] | undefined;

export function collectBulletinSeries(timeSeries: XmlTimeSeries[]): BulletinSeries {
  const selectTemperatures: ValueSelector = (property) => property.TemperaturePart?.Temperature;
  const selectSentences: ValueSelector = ({ DetailForecast }) =>
    DetailForecast?.WeatherForecastPart.map(({ refID, Sentence }) => ({ refID, text: Sentence }));
  const selectProbabilities: ValueSelector = (property) =>
    property.ProbabilityOfPrecipitationPart?.ProbabilityOfPrecipitation;
  const selectWeather: ValueSelector = (property) => property.WeatherPart?.Weather;
  const selectCodes: ValueSelector = (property) => property.WeatherCodePart?.WeatherCode;
  return {
    threeHourWeather: collectSeries(timeSeries, '3時間内卓越天気', selectWeather),
    dailySentence: collectSeries(timeSeries, '天気', selectSentences),
    dailyCode: collectSeries(timeSeries, '天気', selectCodes),
    precipitation: collectSeries(timeSeries, '降水確率', selectProbabilities),
    threeHourTemperature: collectSeries(timeSeries, '3時間毎気温', selectTemperatures),
    minTemperature: collectSeries(timeSeries, '朝の最低気温', selectTemperatures),
    maxTemperature: collectSeries(timeSeries, '日中の最高気温', selectTemperatures),
  };
}

function collectSeries(
  timeSeries: XmlTimeSeries[],
  propertyType: string,
  selectValues: ValueSelector,
): Series {
  const series: Series = new Map();
  for (const { TimeDefines, Item } of timeSeries) {
    for (const { Kind, Area, Station } of Item) {
      const values = Kind.flatMap((kind) => kind.Property)
        .filter((property) => property.Type === propertyType)
        .flatMap((property) => selectValues(property) ?? [])
        .flatMap(({ refID, text }) =>
          text ? [{ startAt: resolveTime(TimeDefines, refID), text }] : [],
        );
      if (values.length === 0) continue;
      const location = Area ?? Station;
      if (!location) throw new Error(`An Item of ${propertyType} has no Area or Station`);
      series.set(location.Code, [...(series.get(location.Code) ?? []), ...values]);
    }
  }
  return series;
}

/** Time identifiers restart in each TimeSeriesInfo element. */
function resolveTime({ TimeDefine }: XmlTimeSeries['TimeDefines'], refID: string): number {
  const definition = TimeDefine.find(({ timeId }) => timeId === refID);
  if (!definition) throw new Error(`refID "${refID}" matches no TimeDefine`);
  return definition.DateTime;
}
