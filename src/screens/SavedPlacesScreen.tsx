import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { EmptyState } from '~/components/EmptyState';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { SavedPlaceList } from '~/features/places/SavedPlaceList';
import { useAppState } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';

export function SavedPlacesScreen(): ReactNode {
  const navigation = useNavigation();
  const isEmpty = useAppState((state) => state.savedPlaces.length === 0);
  const openEditor = (placeId?: string): void =>
    navigation.navigate('SavedPlaceEditor', { placeId });
  return (
    <DetailScreen
      isNarrow
      title={PLACE_TEXT.savedPlaces}
      footer={<Button icon="add" label={PLACE_TEXT.addPlace} onPress={openEditor} />}
    >
      {isEmpty && (
        <EmptyState
          icon="place"
          title={PLACE_TEXT.noSavedPlacesTitle}
          message={PLACE_TEXT.savedPlacesHint}
        />
      )}
      <SavedPlaceList footnote={PLACE_TEXT.savedPlacesHint} onSelect={openEditor} />
    </DetailScreen>
  );
}
