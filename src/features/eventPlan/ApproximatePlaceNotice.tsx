import type { ReactNode } from 'react';
import type { Place } from '@contracts/places';
import { Notice } from '~/components/Notice';
import type { Endpoint } from '~/domain/departure/places';
import { findApproximatePlace } from '~/features/places/placeViewModel';
import { PLAN_TEXT } from '~/locale/schedule';

interface ApproximatePlaceNoticeProps {
  endpoint: Endpoint | null | undefined;
  onRefine: (place: Place) => void;
}

export function ApproximatePlaceNotice({
  endpoint,
  onRefine,
}: ApproximatePlaceNoticeProps): ReactNode {
  const place = findApproximatePlace(endpoint);
  if (!place) return null;
  return (
    <Notice
      tone="info"
      icon="place"
      title={PLAN_TEXT.approximateTitle(place.name)}
      message={PLAN_TEXT.approximateMessage}
      action={{ label: PLAN_TEXT.pickStation, onPress: () => onRefine(place) }}
    />
  );
}
