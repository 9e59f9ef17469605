import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import type { Coordinate } from '@contracts/common';
import { MAX_PLACE_QUERY_LENGTH, type Place, placesQuerySchema } from '@contracts/places';
import { TextField } from '~/components/controls/TextField';
import { useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { PLACE_TEXT } from '~/locale/places';
import { PlaceResults } from './PlaceResults';

const SEARCH_DELAY_MS = 250;

interface PlaceSearchProps {
  text: string;
  origin: Coordinate | null;
  onChangeText: (text: string) => void;
  onSelect: (place: Place) => void;
}

export function PlaceSearch({ text, origin, onChangeText, onSelect }: PlaceSearchProps): ReactNode {
  const { placeController } = useRuntime();
  const [searchText] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const isSearchable = placesQuerySchema.shape.q.safeParse(searchText).success;
  const query = useQuery({
    queryKey: ['places', searchText, origin],
    queryFn: () => placeController.searchPlaces(searchText, origin),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <TextField
        label={PLACE_TEXT.searchLabel}
        placeholder={PLACE_TEXT.searchPlaceholder}
        value={text}
        error={
          searchText !== '' && !isSearchable ? COMMON_TEXT.maxLength(MAX_PLACE_QUERY_LENGTH) : null
        }
        enterKeyHint="search"
        clearButtonMode="while-editing"
        onChangeText={onChangeText}
      />
      {isSearchable && (
        <PlaceResults title={PLACE_TEXT.candidates} query={query} onSelect={onSelect} />
      )}
    </>
  );
}
