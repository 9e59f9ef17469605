import type { Place } from '@contracts/places';
import type { Municipality } from '@server/places/placeTables';

const PARENT_NAME = /^.+?郡(?=.+[町村]$)|^.+市(?=.+区$)/;

/** Returns 横浜市 for 横浜市西区, and undefined unless `name` is a ward of a designated city. */
export function getDesignatedCityName({ name }: Pick<Municipality, 'name'>): string | undefined {
  const parentName = name.match(PARENT_NAME)?.[0];
  return parentName?.endsWith('市') ? parentName : undefined;
}

/** Returns the name without its county or designated city: 瑞穂町, 西区. */
export function getShortName({ name }: Pick<Municipality, 'name'>): string {
  return name.replace(PARENT_NAME, '');
}

/** Returns the name of a prefecture or municipality without its suffix, such as 県 or 市. */
export function getNameStem(name: string): string {
  return name.replace(/[都府県市区町村]$/, '');
}

export function toMunicipalityPlace({ prefecture, name, lat, lon }: Municipality): Place {
  return { name, address: prefecture + name, lat, lon, precision: 'municipality' };
}
