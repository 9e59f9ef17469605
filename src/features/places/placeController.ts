import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { type Commute, commuteSchema } from '~/domain/departure/commute';
import { type Endpoint, type SavedPlace, savedPlaceSchema } from '~/domain/departure/places';
import type { ControllerContext } from '~/features/controllerContext';
import type { PermissionController } from '~/features/permissions/permissionController';
import { PLACE_TEXT } from '~/locale/places';
import { removeItem, upsertItem } from '~/state/collections';

export interface PlaceController {
  searchPlaces(text: string, origin: Coordinate | null): Promise<Place[]>;
  listNearbyStations(position: Coordinate): Promise<Place[]>;
  /** Resolves with null without the location permission, and rejects without a position. */
  locateDevice(): Promise<Endpoint | null>;
  /** An `id` of null adds a place. */
  savePlace(id: string | null, place: Omit<SavedPlace, 'id'>): void;
  /** Also deletes a commute to that place. */
  deletePlace(id: string): void;
  saveCommute(commute: Commute | null): void;
}

export function createPlaceController(
  { services, store }: ControllerContext,
  permissionController: PermissionController,
): PlaceController {
  const { api, geolocation } = services;

  return {
    searchPlaces: async (text, origin) => (await api.searchPlaces(text, origin)).places,
    listNearbyStations: (position) => api.listNearbyStations(position),
    async locateDevice() {
      if (!(await permissionController.requestPermission('location'))) return null;
      const position = await geolocation.getCurrentPosition();
      return {
        ...position,
        name: PLACE_TEXT.locatedPosition,
        address: '',
        precision: 'position',
        walkMin: 0,
      };
    },
    savePlace(id, place) {
      const savedPlace = savedPlaceSchema.parse({ ...place, id: id ?? services.createId() });
      if (!savedPlace.endpoint && savedPlace.ownTravelMin === null)
        throw new RangeError('place needs an endpoint or ownTravelMin, received null for both');
      store.commitState({ savedPlaces: upsertItem(store.getState().savedPlaces, savedPlace) });
    },
    deletePlace(id) {
      const { savedPlaces, commute } = store.getState();
      store.commitState({
        commute: commute?.savedPlaceId === id ? null : commute,
        savedPlaces: removeItem(savedPlaces, id),
      });
    },
    saveCommute: (commute) =>
      store.commitState({ commute: commuteSchema.nullable().parse(commute) }),
  };
}
