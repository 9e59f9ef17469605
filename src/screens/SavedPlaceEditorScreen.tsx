import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { TextField } from '~/components/controls/TextField';
import { FormScreen } from '~/components/layout/FormScreen';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { Section } from '~/components/list/Section';
import { PlacePicker } from '~/features/places/PlacePicker';
import { describeEndpoint } from '~/features/places/placeViewModel';
import { type SavedPlaceValues, validateSavedPlace } from '~/features/places/savedPlaceForm';
import { useDraft } from '~/hooks/useDraft';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';

/** Without a `placeId` it adds a place. */
export function SavedPlaceEditorScreen({
  route,
}: StaticScreenProps<{ placeId?: string }>): ReactNode {
  const { placeId = null } = route.params;
  const { placeController } = useRuntime();
  const home = useAppState((state) => state.settings.home);
  const savedPlaces = useAppState((state) => state.savedPlaces);
  const savedPlace = savedPlaces.find(({ id }) => id === placeId);
  const { values, updateValues, submitDraft } = useDraft<SavedPlaceValues>({
    name: savedPlace?.name ?? '',
    endpoint: savedPlace?.endpoint ?? null,
    ownTravelText: String(savedPlace?.ownTravelMin ?? ''),
  });
  const { place, nameError, ownTravelError } = validateSavedPlace(
    values,
    savedPlaces.filter(({ id }) => id !== placeId),
  );

  return (
    <FormScreen
      isNarrow
      title={placeId ? PLACE_TEXT.editPlace : PLACE_TEXT.addPlace}
      isValid={place !== null}
      onSave={() => place && submitDraft(() => placeController.savePlace(placeId, place))}
    >
      <TextField
        label={PLACE_TEXT.name}
        placeholder={PLACE_TEXT.namePlaceholder}
        value={values.name}
        error={nameError}
        onChangeText={(name) => updateValues({ name })}
      />
      <Section footnote={PLACE_TEXT.ownTravelHint}>
        <TextField
          label={PLACE_TEXT.ownTravelMin}
          placeholder={PLACE_TEXT.ownTravelPlaceholder}
          inputMode="numeric"
          value={values.ownTravelText}
          error={ownTravelError}
          onChangeText={(ownTravelText) => updateValues({ ownTravelText })}
        />
      </Section>
      {values.endpoint ? (
        <GroupedList title={PLACE_TEXT.position}>
          <ListRow
            icon="place"
            title={describeEndpoint(values.endpoint)}
            subtitle={values.endpoint.address}
          />
          <ListRow
            title={PLACE_TEXT.changePosition}
            titleColor="accent"
            accessory={null}
            onPress={() => updateValues({ endpoint: null })}
          />
        </GroupedList>
      ) : (
        <PlacePicker origin={home} onSelect={(endpoint) => updateValues({ endpoint })} />
      )}
      {placeId !== null && (
        <Button
          variant="destructive"
          label={PLACE_TEXT.deletePlace}
          onPress={() =>
            submitDraft(
              () => placeController.deletePlace(placeId),
              PLACE_TEXT.deletePlaceConfirmation,
            )
          }
        />
      )}
    </FormScreen>
  );
}
