import { isKana, toHiragana, toRomaji } from 'wanakana';
import { getNameStem } from '@server/places/address/municipality';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import type { Municipality, PlaceTables } from '@server/places/placeTables';
import { toSearchKey } from '@server/places/text/searchKey';
import { loadStations } from '@server/rail/stations';
import { readStationAliases } from './modelWrittenTables';
import { listPostalCities } from './municipalities';
import { NamedPointIndex } from './NamedPointIndex';
import type { PostalRecord } from './postalRecords';

interface Reading {
  name: string;
  kana: string;
  municipality: Municipality;
}

const PREFIX_READINGS = { '': '', 新: 'シン', 東: 'ヒガシ', 西: 'ニシ', 南: 'ミナミ', 北: 'キタ' };

/** Adds kana and romaji names to stations. A station takes the reading of a nearby town of its name. */
export function buildStationAliases(
  records: PostalRecord[],
  index: MunicipalityIndex,
): PlaceTables['stationAliases'] {
  const stationIndex = new NamedPointIndex(
    loadStations(),
    ({ name }) => [toSearchKey(name)],
    index,
  );
  const aliasesByName = new Map(readStationAliases().map((row) => [row.station, row.aliases]));
  for (const { name, kana, municipality } of listReadings(records, index)) {
    for (const [prefix, prefixKana] of Object.entries(PREFIX_READINGS)) {
      const station = stationIndex.findPoint(toSearchKey(prefix + name), municipality);
      if (!station) continue;
      const aliases = aliasesByName.get(station.name) ?? [];
      aliasesByName.set(station.name, [...aliases, toHiragana(prefixKana + kana)]);
    }
  }
  return [...aliasesByName].map(([name, aliases]) => {
    const romajiNames = aliases.filter((alias) => isKana(alias)).map(toSignageRomaji);
    return [name, [...new Set([...aliases, ...romajiNames])]];
  });
}

function listReadings(records: PostalRecord[], index: MunicipalityIndex): Reading[] {
  const townReadings = records
    .filter(({ organizationName, townReading }) => organizationName === '' && townReading !== '')
    .map(({ townName, townReading, municipality }) => ({
      name: townName,
      kana: townReading,
      municipality,
    }));
  const cityReadings = listPostalCities()
    .filter(({ name }) => /[市区]$/.test(name))
    .map(({ code, name, kana }) => ({
      name: getNameStem(name),
      kana: kana.normalize('NFKC').replace(/[シク]$/, ''),
      municipality: index.getByCode(code),
    }));
  return [...townReadings, ...cityReadings];
}

/** Station signs write long vowels with one letter: Tokyo, not Toukyou. */
function toSignageRomaji(kana: string): string {
  return toRomaji(kana).replace(/o[ou]/g, 'o').replace(/uu/g, 'u').replace(/'/g, '');
}
