import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Place } from '@contracts/places';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { LoadingState } from '~/components/LoadingState';
import { Notice } from '~/components/Notice';
import { isApproximatePlace } from '~/domain/departure/places';
import { COMMON_TEXT } from '~/locale/common';
import { ERROR_TEXT } from '~/locale/errors';
import { PLACE_TEXT } from '~/locale/places';
import { SCHEDULE_TEXT } from '~/locale/schedule';

interface PlaceResultsProps {
  title: string;
  query: UseQueryResult<Place[]>;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ title, query, onSelect }: PlaceResultsProps): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isError)
    return (
      <Notice
        tone="warning"
        icon="offline"
        {...ERROR_TEXT.connection}
        action={{ label: COMMON_TEXT.retry, onPress: query.refetch }}
      />
    );
  if (query.data.length === 0)
    return <Notice tone="neutral" icon="search" {...PLACE_TEXT.noResults} />;
  return (
    <GroupedList title={title}>
      {query.data.map((place) => (
        <ListRow
          key={`${place.name}/${place.lat}/${place.lon}`}
          icon={place.precision === 'station' ? 'transit' : 'place'}
          title={place.name}
          subtitle={place.address === place.name ? undefined : place.address}
          value={isApproximatePlace(place) ? SCHEDULE_TEXT.approximate : undefined}
          onPress={() => onSelect(place)}
        />
      ))}
    </GroupedList>
  );
}
