import type { TravelLeg } from '@contracts/travel';
import type { RailJourney, Ride } from './RailSearch';
import type { Access } from './stationAccess';

export function buildJourneyLegs({ access, firstRide }: RailJourney): TravelLeg[] {
  return [
    buildAccessLeg(`${firstRide.firstHop.from.name}駅まで`, access),
    ...buildLegsFrom(firstRide),
  ];
}

/** `direction` is the start of the label, such as 渋谷駅まで. */
export function buildAccessLeg(direction: string, { mode, minutes }: Access): TravelLeg {
  return mode === 'walk'
    ? { kind: 'walk', label: `${direction}徒歩`, minutes }
    : { kind: 'drive', label: `${direction}バス・タクシー`, minutes };
}

function buildLegsFrom(ride: Ride): TravelLeg[] {
  const legs: TravelLeg[] = [
    {
      kind: 'wait',
      label: `待ち時間（約${Math.round(ride.headwayMin)}分間隔）`,
      minutes: ride.waitMin,
    },
    { kind: 'ride', label: formatRideLabel(ride), minutes: ride.rideMin },
  ];
  const { next } = ride.alighting;
  const stationName = ride.lastHop.to.name;
  if ('access' in next) return [...legs, buildAccessLeg(`${stationName}駅から`, next.access)];
  const label = formatTransferLabel(stationName, next.ride.firstHop.from.name);
  return [
    ...legs,
    { kind: 'transfer', label, minutes: next.transferMin },
    ...buildLegsFrom(next.ride),
  ];
}

function formatRideLabel({ firstHop, lastHop, hasSurcharge, delayMin }: Ride): string {
  const { from, trainType } = firstHop;
  const { to } = lastHop;
  const train = trainType ? `${from.lineName} ${trainType}` : from.lineName;
  const throughNote = hasSurcharge || from.lineName === to.lineName ? '' : `（${to.lineName}直通）`;
  const delayNote = delayMin > 0 ? `（約${delayMin}分の遅れ）` : '';
  return `${train} ${from.name}→${to.name}${throughNote}${delayNote}`;
}

function formatTransferLabel(fromName: string, toName: string): string {
  return fromName === toName ? `${fromName}駅で乗り換え` : `${fromName}駅から${toName}駅へ乗り換え`;
}
