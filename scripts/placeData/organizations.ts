import {
  getDesignatedCityName,
  getNameStem,
  getShortName,
} from '@server/places/address/municipality';
import type { Municipality, OrganizationRow } from '@server/places/placeTables';
import type { PostalRecord } from './postalRecords';

const LEGAL_FORM = /(?:株式|有限|合同|合資|相互)会社|^\S*法人(?:社団|財団)? /g;
const PARENTHESIZED_NOTE = /\(.*?(?:\)|$)/g;
/** Kinds of institution with one site. A company or university can have many under one name. */
const SINGLE_SITE_KIND =
  /(?:役所|役場|支所|庁舎|[都道府県]庁|税務署|警察署|警察本部|裁判所|法務局|郵便局|保健所|年金事務所|職業安定所|商工会議所|病院|医療センター|高等学校|図書館|美術館|博物館)$/;

export function buildOrganizations(records: PostalRecord[]): OrganizationRow[] {
  return records
    .filter(({ organizationName }) => organizationName !== '')
    .map(({ postalCode, municipality, townName, blockText, organizationName }) => {
      const street = townName + blockText.replace(PARENTHESIZED_NOTE, '');
      const names = listNames(organizationName);
      const isSiteName = names.every((name) => identifiesSite(name, municipality));
      return [postalCode, municipality.code, street, isSiteName, ...names];
    });
}

/** Returns the name without its legal form, and an institution also without its operator. */
function listNames(registeredName: string): string[] {
  const name =
    registeredName.replace(PARENTHESIZED_NOTE, '').replace(LEGAL_FORM, '').trim() || registeredName;
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  const isInstitution = SINGLE_SITE_KIND.test(lastWord) || lastWord.endsWith('大学');
  return lastWord !== name && isInstitution ? [name, lastWord] : [name];
}

/** 練馬東税務署 names its locality; 佐藤病院 can have namesakes that the table lacks. */
function identifiesSite(name: string, municipality: Municipality): boolean {
  const cityName = getDesignatedCityName(municipality) ?? municipality.name;
  const localities = [municipality.prefecture, cityName, getShortName(municipality)];
  return (
    SINGLE_SITE_KIND.test(name) &&
    localities.some((locality) =>
      name.includes(locality.length > 2 ? getNameStem(locality) : locality),
    )
  );
}
