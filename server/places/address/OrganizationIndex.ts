import type { Place } from '@contracts/places';
import { NameIndex } from '@server/places/NameIndex';
import type { Municipality, OrganizationRow } from '@server/places/placeTables';
import { toSearchKey, toSearchSegments } from '@server/places/text/searchKey';
import { toMunicipalityPlace } from './municipality';
import type { MunicipalityIndex } from './MunicipalityIndex';
import { listTownCandidates } from './street';
import { toTownPlace } from './town';
import type { TownLocator } from './TownLocator';

interface Organization {
  name: string;
  municipality: Municipality;
  street: string;
  isSiteName: boolean;
}

/** Organizations with their own postal code. They have an address but no coordinate. */
export class OrganizationIndex {
  private readonly byKey = new NameIndex<Organization>();
  private readonly byPostalCode = new Map<number, Organization>();
  private readonly townLocator: TownLocator;

  constructor(
    rows: OrganizationRow[],
    municipalityIndex: MunicipalityIndex,
    townLocator: TownLocator,
  ) {
    this.townLocator = townLocator;
    for (const [postalCode, code, street, isSiteName, ...names] of rows) {
      const municipality = municipalityIndex.getByCode(code);
      const organization = { name: names[0], municipality, street, isSiteName };
      this.byPostalCode.set(postalCode, organization);
      for (const name of names) this.byKey.add(toSearchKey(name), organization);
    }
  }

  findByKey(key: string): Organization[] {
    return this.byKey.get(key);
  }

  findByPrefix(prefix: string): Organization[] {
    return this.byKey.findByPrefix(prefix);
  }

  findByPostalCode(postalCode: number): Organization | undefined {
    return this.byPostalCode.get(postalCode);
  }

  /** The result has the precision of the address, never `facility`. */
  locateOrganization({ name, municipality, street }: Organization): Place {
    const candidates = listTownCandidates(toSearchSegments(street));
    const town = this.townLocator.locateTown(municipality, candidates).at(0);
    const area = toMunicipalityPlace(municipality);
    return { ...(town ? toTownPlace(town) : area), name, address: area.address + street };
  }
}
