import { toSearchSegments } from './searchKey';

export interface ParsedLocation {
  postalCode: number | undefined;
  /** Search keys of the words, without URLs, phone numbers, the country and the postal code. */
  segments: string[];
}

const DIGIT_SEPARATOR = /(?<=\d)[\p{Pd}−ー](?=\d)/gu;
const CONTACT_DETAIL =
  /https?:\/\/[!-~]+|(?:\b(?:tel|fax|id)|電話|内線|番号)[\s.:]*\d[\d-]*|\b0\d+-\d+-\d{4}\b/gi;
const POSTAL_CODE = /(?:(?:〒|^)\s*\d{3}[- ]?|(?<![\d-])\b\d{3}-)\d{4}(?![\d-])/;
const COUNTRY = /(?<=^|[\s,、])(?:日本|japan)(?=\s*(?:$|[,、]))/gi;
const COMPANY_ABBREVIATION = /\(株\)/g;
const STATION_SUFFIX = /(?:\s+(?:station|sta\.?|駅)|えき)(?=$|[\s,、(])/gi;

/** Parses the location field of a calendar event. */
export function parseLocation(text: string): ParsedLocation {
  const placeText = text
    .normalize('NFKC')
    .replace(DIGIT_SEPARATOR, '-')
    .replace(CONTACT_DETAIL, ',')
    .replace(COUNTRY, ',')
    .replace(COMPANY_ABBREVIATION, '株式会社')
    .replace(STATION_SUFFIX, '駅');
  const postalCodeText = placeText.match(POSTAL_CODE)?.[0];
  return {
    postalCode: postalCodeText ? Number(postalCodeText.replace(/\D/g, '')) : undefined,
    segments: toSearchSegments(placeText.replace(POSTAL_CODE, ' ')),
  };
}
