import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DurationRow } from '~/components/list/DurationRow';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { ToggleRow } from '~/components/list/ToggleRow';
import { BUFFER_RANGE, PREPARATION_RANGE } from '~/domain/settings';
import { describeEndpoint } from '~/features/places/placeViewModel';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { formatRepeatDays, joinDetails } from '~/locale/format';
import { PLACE_TEXT } from '~/locale/places';
import { SETTINGS_TEXT } from '~/locale/settings';
import type { AppState } from '~/state/appStore';
import { useSettings } from './useSettings';

function describeCalendars({ permissions, calendarLinks }: AppState): string {
  if (permissions.calendar !== 'granted') return COMMON_TEXT.notSet;
  return SETTINGS_TEXT.calendarCount(calendarLinks.filter((link) => link.selected).length);
}

export function DepartureSettings(): ReactNode {
  const navigation = useNavigation();
  const [settings, updateSettings] = useSettings();
  const commute = useAppState((state) => state.commute);
  const savedPlaceCount = useAppState((state) => state.savedPlaces.length);
  const calendars = useAppState(describeCalendars);
  return (
    <GroupedList title={SETTINGS_TEXT.departureSection}>
      <ListRow
        title={PLACE_TEXT.home}
        value={settings.home ? describeEndpoint(settings.home) : COMMON_TEXT.notSet}
        onPress={() => navigation.navigate('HomeLocation')}
      />
      <ListRow
        title={SETTINGS_TEXT.calendars}
        value={calendars}
        onPress={() => navigation.navigate('Calendars')}
      />
      <ListRow
        title={PLACE_TEXT.savedPlaces}
        value={
          savedPlaceCount > 0 ? PLACE_TEXT.savedPlaceCount(savedPlaceCount) : COMMON_TEXT.notSet
        }
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ListRow
        title={PLACE_TEXT.commute}
        value={
          commute
            ? joinDetails(
                formatRepeatDays(commute.repeatDays),
                PLACE_TEXT.arrivesAt(commute.arrivalTime),
              )
            : COMMON_TEXT.notSet
        }
        onPress={() => navigation.navigate('Commute')}
      />
      <DurationRow
        label={SETTINGS_TEXT.preparation}
        valueMin={settings.preparationMin}
        range={PREPARATION_RANGE}
        onChange={(preparationMin) => updateSettings({ preparationMin })}
      />
      <DurationRow
        label={SETTINGS_TEXT.defaultBuffer}
        valueMin={settings.defaultBufferMin}
        range={BUFFER_RANGE}
        onChange={(defaultBufferMin) => updateSettings({ defaultBufferMin })}
      />
      <ToggleRow
        label={SETTINGS_TEXT.departureReminder}
        subtitle={SETTINGS_TEXT.departureReminderHint}
        value={settings.departureReminder}
        onChange={(departureReminder) => updateSettings({ departureReminder })}
      />
    </GroupedList>
  );
}
