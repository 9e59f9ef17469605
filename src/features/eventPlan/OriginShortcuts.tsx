import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import type { Endpoint } from '~/domain/departure/places';
import { useAppState } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { PLAN_TEXT } from '~/locale/schedule';

interface OriginShortcutsProps {
  /** Null selects the automatic origin. */
  onSelect: (origin: Endpoint | null) => void;
}

export function OriginShortcuts({ onSelect }: OriginShortcutsProps): ReactNode {
  const home = useAppState((state) => state.settings.home);
  const savedPlaces = useAppState((state) => state.savedPlaces);

  return (
    <GroupedList>
      <ListRow icon="refresh" title={PLAN_TEXT.automaticOrigin} onPress={() => onSelect(null)} />
      {home && (
        <ListRow
          icon="home"
          title={PLACE_TEXT.home}
          onPress={() => onSelect({ ...home, name: PLACE_TEXT.home })}
        />
      )}
      {savedPlaces.map(
        ({ id, name, endpoint }) =>
          endpoint && (
            <ListRow
              key={id}
              icon="place"
              title={name}
              onPress={() => onSelect({ ...endpoint, name })}
            />
          ),
      )}
    </GroupedList>
  );
}
