import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { OptionRow } from '~/components/list/OptionRow';
import { useAppState } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { PLAN_TEXT } from '~/locale/schedule';
import { describeSavedPlace } from './placeViewModel';

interface CommuteDestinationListProps {
  selectedId: string;
  onSelect: (savedPlaceId: string) => void;
}

export function CommuteDestinationList({
  selectedId,
  onSelect,
}: CommuteDestinationListProps): ReactNode {
  const navigation = useNavigation();
  const savedPlaces = useAppState((state) => state.savedPlaces);

  return (
    <GroupedList title={PLAN_TEXT.destination} footnote={PLACE_TEXT.commuteHint}>
      {savedPlaces.map((place) => (
        <OptionRow
          key={place.id}
          title={place.name}
          subtitle={describeSavedPlace(place)}
          isSelected={place.id === selectedId}
          onPress={() => onSelect(place.id)}
        />
      ))}
      <ListRow
        icon="add"
        title={PLACE_TEXT.addPlace}
        titleColor="accent"
        onPress={() => navigation.navigate('SavedPlaceEditor', {})}
      />
    </GroupedList>
  );
}
