import type { SoundKind } from '~/domain/audio/types';
import { SIZE } from '~/theme/tokens';
import { type ChartLayerProps, getEventLaneY, MARKER_SPACING } from './chartGeometry';
import type { TimelineEvent } from './nightTimeline';

interface EventMarker {
  kind: SoundKind;
  x: number;
  y: number;
  eventCount: number;
  /** The first event with a clip that starts within this marker. */
  clipEvent: TimelineEvent | null;
}

/** A long event, such as a snore episode, has a marker in every bin that it spans. */
export function buildEventMarkers({ timeline, scale }: ChartLayerProps): EventMarker[] {
  const binCount = Math.floor(scale.plotWidth / MARKER_SPACING);
  const binMin = timeline.minuteCount / binCount;
  const getBinIndex = (elapsedMin: number): number =>
    Math.min(binCount - 1, Math.floor(elapsedMin / binMin));
  const markersByKey = new Map<string, EventMarker>();

  for (const event of timeline.events) {
    const { kind } = event;
    const firstBinIndex = getBinIndex(event.startMin);
    for (let binIndex = firstBinIndex; binIndex <= getBinIndex(event.endMin); binIndex++) {
      const key = `${kind}/${binIndex}`;
      const marker = markersByKey.get(key) ?? {
        kind,
        x: scale.getX((binIndex + 0.5) * binMin),
        y: getEventLaneY(kind),
        eventCount: 0,
        clipEvent: null,
      };
      marker.eventCount += 1;
      if (event.clipPath && binIndex === firstBinIndex) marker.clipEvent ??= event;
      markersByKey.set(key, marker);
    }
  }
  return [...markersByKey.values()];
}

/** Returns the event of the nearest marker with a clip whose touch target contains the point. */
export function findTappedClipEvent(
  markers: readonly EventMarker[],
  point: { x: number; y: number },
): TimelineEvent | null {
  const getDistance = ({ x, y }: EventMarker): number => Math.hypot(x - point.x, y - point.y);
  const candidates = markers.filter(
    (marker) => marker.clipEvent && getDistance(marker) <= SIZE.touchTarget / 2,
  );
  return (
    candidates.sort((left, right) => getDistance(left) - getDistance(right)).at(0)?.clipEvent ??
    null
  );
}
