import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Place } from '@contracts/places';
import { TitledText } from '~/components/TitledText';
import { useRuntime } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { PLAN_TEXT } from '~/locale/schedule';
import { PlaceResults } from './PlaceResults';

interface NearbyStationsProps {
  place: Place;
  onSelect: (station: Place) => void;
}

export function NearbyStations({ place, onSelect }: NearbyStationsProps): ReactNode {
  const { placeController } = useRuntime();
  const query = useQuery({
    queryKey: ['stations', place],
    queryFn: () => placeController.listNearbyStations(place),
  });
  return (
    <>
      <TitledText
        title={PLAN_TEXT.approximateTitle(place.name)}
        message={PLAN_TEXT.approximateMessage}
      />
      <PlaceResults title={PLACE_TEXT.nearbyStations} query={query} onSelect={onSelect} />
    </>
  );
}
