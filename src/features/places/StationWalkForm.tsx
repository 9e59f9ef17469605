import { type ReactNode, useState } from 'react';
import type { Place } from '@contracts/places';
import { Button } from '~/components/controls/Button';
import { DurationRow } from '~/components/list/DurationRow';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import type { Endpoint } from '~/domain/departure/places';
import type { MinuteRange } from '~/domain/settings';
import { PLACE_TEXT } from '~/locale/places';

const WALK_RANGE: MinuteRange = { min: 0, max: 60, step: 1 };
const DEFAULT_WALK_MIN = 5;

interface StationWalkFormProps {
  station: Place;
  onSelect: (endpoint: Endpoint) => void;
}

export function StationWalkForm({ station, onSelect }: StationWalkFormProps): ReactNode {
  const [walkMin, setWalkMin] = useState(DEFAULT_WALK_MIN);
  return (
    <>
      <GroupedList>
        <ListRow icon="transit" title={station.name} subtitle={station.address} />
        <DurationRow
          label={PLACE_TEXT.walkMin}
          valueMin={walkMin}
          range={WALK_RANGE}
          onChange={setWalkMin}
        />
      </GroupedList>
      <Button label={PLACE_TEXT.confirm} onPress={() => onSelect({ ...station, walkMin })} />
    </>
  );
}
