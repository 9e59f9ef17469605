import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import type { SectionProps } from '~/components/list/Section';
import { useAppState } from '~/hooks/useRuntime';
import { describeSavedPlace } from './placeViewModel';

interface SavedPlaceListProps extends Pick<SectionProps, 'title' | 'footnote'> {
  onSelect: (savedPlaceId: string) => void;
}

export function SavedPlaceList({ onSelect, ...sectionProps }: SavedPlaceListProps): ReactNode {
  const savedPlaces = useAppState((state) => state.savedPlaces);
  if (savedPlaces.length === 0) return null;
  return (
    <GroupedList {...sectionProps}>
      {savedPlaces.map((place) => (
        <ListRow
          key={place.id}
          icon="place"
          title={place.name}
          subtitle={describeSavedPlace(place)}
          onPress={() => onSelect(place.id)}
        />
      ))}
    </GroupedList>
  );
}
