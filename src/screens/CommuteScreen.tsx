import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { FieldError } from '~/components/controls/FieldError';
import { TimePickerCard } from '~/components/controls/TimePickerCard';
import { WeekdayPicker } from '~/components/controls/WeekdayPicker';
import { FormScreen } from '~/components/layout/FormScreen';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { GroupedList } from '~/components/list/GroupedList';
import { ToggleRow } from '~/components/list/ToggleRow';
import { commuteSchema } from '~/domain/departure/commute';
import { CommuteDestinationList } from '~/features/places/CommuteDestinationList';
import { applyDefaultDestination, DEFAULT_COMMUTE } from '~/features/places/commuteForm';
import { TravelModeControl } from '~/features/places/TravelModeControl';
import { useDraft } from '~/hooks/useDraft';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';

export function CommuteScreen(): ReactNode {
  const { placeController } = useRuntime();
  const savedCommute = useAppState((state) => state.commute);
  const savedPlaces = useAppState((state) => state.savedPlaces);
  const { values, updateValues, submitDraft } = useDraft(savedCommute ?? DEFAULT_COMMUTE);
  const commute = applyDefaultDestination(values, savedPlaces);

  return (
    <FormScreen
      title={PLACE_TEXT.commute}
      isValid={commuteSchema.safeParse(commute).success}
      onSave={() => submitDraft(() => placeController.saveCommute(commute))}
    >
      <TwoColumns>
        <>
          <CommuteDestinationList
            selectedId={commute.savedPlaceId}
            onSelect={(savedPlaceId) => updateValues({ savedPlaceId })}
          />
          <TimePickerCard
            label={PLACE_TEXT.arrivalTime}
            value={values.arrivalTime}
            onChange={(arrivalTime) => updateValues({ arrivalTime })}
          />
        </>
        <>
          <GroupedList title={PLACE_TEXT.commuteDays}>
            <WeekdayPicker
              value={values.repeatDays}
              onChange={(repeatDays) => updateValues({ repeatDays })}
            />
            <ToggleRow
              label={PLACE_TEXT.commuteSkipsHolidays}
              value={values.skipsHolidays}
              onChange={(skipsHolidays) => updateValues({ skipsHolidays })}
            />
          </GroupedList>
          {values.repeatDays.length === 0 && (
            <FieldError message={PLACE_TEXT.commuteDaysRequired} />
          )}
          <TravelModeControl value={values.mode} onChange={(mode) => updateValues({ mode })} />
          {savedCommute && (
            <Button
              variant="destructive"
              label={PLACE_TEXT.deleteCommute}
              onPress={() =>
                submitDraft(
                  () => placeController.saveCommute(null),
                  PLACE_TEXT.deleteCommuteConfirmation,
                )
              }
            />
          )}
        </>
      </TwoColumns>
    </FormScreen>
  );
}
