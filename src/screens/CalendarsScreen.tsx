import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { GroupedList } from '~/components/list/GroupedList';
import { ToggleRow } from '~/components/list/ToggleRow';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { SETTINGS_TEXT } from '~/locale/settings';

export function CalendarsScreen(): ReactNode {
  const { scheduleController } = useRuntime();
  const runAction = useActionRunner();
  const links = useAppState((state) => state.calendarLinks);
  const isGranted = useAppState((state) => state.permissions.calendar === 'granted');

  return (
    <DetailScreen isNarrow title={SETTINGS_TEXT.calendars}>
      <PermissionNotice kind="calendar" tone="info" />
      {isGranted && links.length === 0 && (
        <EmptyState icon="calendar" {...SETTINGS_TEXT.noCalendars} />
      )}
      {isGranted && links.length > 0 && (
        <GroupedList footnote={SETTINGS_TEXT.calendarsHint}>
          {links.map(({ calendarId, title, accountName, selected }) => (
            <ToggleRow
              key={calendarId}
              label={title}
              subtitle={accountName}
              value={selected}
              onChange={(value) =>
                runAction(() => scheduleController.setCalendarSelected(calendarId, value))
              }
            />
          ))}
        </GroupedList>
      )}
    </DetailScreen>
  );
}
