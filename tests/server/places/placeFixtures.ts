export const SETAGAYA = { lat: 35.644, lon: 139.67 };
export const OSAKA = { lat: 34.702, lon: 135.496 };
export const SAPPORO = { lat: 43.062, lon: 141.354 };
export const FUKUOKA = { lat: 33.59, lon: 130.402 };
export const FUKUYAMA = { lat: 34.489, lon: 133.362 };

export const TOWN_CSV_HEADER = '市区町村コード,大字町丁目名,緯度,経度';

export function buildTownCsv(...rows: string[]): Buffer {
  return Buffer.from([TOWN_CSV_HEADER, ...rows].join('\r\n'));
}
