import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { Button } from '~/components/controls/Button';
import { type Endpoint, isApproximatePlace } from '~/domain/departure/places';
import { SignInNotice } from '~/features/account/SignInNotice';
import { useAppState } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { selectIsSignedIn } from '~/state/selectors';
import { NearbyStations } from './NearbyStations';
import { PlaceSearch } from './PlaceSearch';
import { StationWalkForm } from './StationWalkForm';

interface PlacePickerProps {
  initialText?: string;
  /** An approximate place, whose nearby stations are offered first. */
  initialPlace?: Place | null;
  /** Ranks places that share a name. */
  origin: Coordinate | null;
  onSelect: (endpoint: Endpoint) => void;
  /** Shortcuts below the search results. */
  children?: ReactNode;
}

/** Search, then a nearby station for an approximate place, then the minutes on foot for a station. */
export function PlacePicker({
  initialText = '',
  initialPlace = null,
  origin,
  onSelect,
  children,
}: PlacePickerProps): ReactNode {
  const isSignedIn = useAppState(selectIsSignedIn);
  const [text, setText] = useState(initialText);
  const [place, setPlace] = useState(initialPlace);

  function selectPlace(selectedPlace: Place): void {
    Keyboard.dismiss();
    if (selectedPlace.precision === 'station' || isApproximatePlace(selectedPlace))
      setPlace(selectedPlace);
    else onSelect({ ...selectedPlace, walkMin: 0 });
  }

  if (!isSignedIn || !place) {
    return (
      <>
        {isSignedIn ? (
          <PlaceSearch text={text} origin={origin} onChangeText={setText} onSelect={selectPlace} />
        ) : (
          <SignInNotice message={PLACE_TEXT.signInMessage} />
        )}
        {children}
      </>
    );
  }
  return (
    <>
      {place.precision === 'station' ? (
        <StationWalkForm station={place} onSelect={onSelect} />
      ) : (
        <>
          <NearbyStations place={place} onSelect={setPlace} />
          <Button
            variant="tinted"
            label={PLACE_TEXT.useApproximate}
            onPress={() => onSelect({ ...place, walkMin: 0 })}
          />
        </>
      )}
      <Button variant="text" label={PLACE_TEXT.searchAgain} onPress={() => setPlace(null)} />
    </>
  );
}
