import type { TravelLeg } from '@contracts/travel';
import type { RailJourney, Ride } from './journey';
import type { Access } from './stationAccess';
import type { Platform } from './types';

const TRAM_LINE_PATTERN =
  /市電|電軌|都電|広電|とさでん|ライトレール|万葉線|東田本線|富山地鉄(市内|環状)|伊予鉄道(環状|市駅|松山駅前|本町)/;
/** From this headway on, the label tells the user to check the timetable. */
const MIN_SPARSE_HEADWAY_MIN = 30;
const SPARSE_HEADWAY_STEP_MIN = 5;

export function buildJourneyLegs({ access, firstRide }: RailJourney): TravelLeg[] {
  return [
    buildAccessLeg(`${formatStopName(firstRide.firstHop.from)}まで`, access),
    ...buildLegsFrom(firstRide),
  ];
}

/** `direction` is the start of the label, such as 渋谷駅まで. */
export function buildAccessLeg(direction: string, { mode, minutes }: Access): TravelLeg {
  return mode === 'walk'
    ? { kind: 'walk', label: `${direction}徒歩`, minutes }
    : { kind: 'drive', label: `${direction}バスかタクシー`, minutes };
}

function buildLegsFrom(ride: Ride): TravelLeg[] {
  const legs: TravelLeg[] = [
    { kind: 'wait', label: formatWaitLabel(Math.round(ride.headwayMin)), minutes: ride.waitMin },
    { kind: 'ride', label: formatRideLabel(ride), minutes: ride.rideMin },
    { kind: 'wait', label: '最終便のため早めに到着', minutes: ride.earlyArrivalMin },
  ];
  const { next } = ride.alighting;
  const stopName = formatStopName(ride.lastHop.to);
  if ('access' in next) return [...legs, buildAccessLeg(`${stopName}から`, next.access)];
  const label = formatTransferLabel(stopName, formatStopName(next.ride.firstHop.from));
  return [
    ...legs,
    { kind: 'transfer', label, minutes: next.transferMin },
    ...buildLegsFrom(next.ride),
  ];
}

/** A tram stop that shares its name with a railway station, such as 広島, is called 駅 too. */
function formatStopName({ name, isRail, transfers }: Platform): string {
  if (!isRail) return name;
  const isTramStop = transfers
    .filter(({ platform }) => platform.isRail && platform.name === name)
    .every(({ platform }) => TRAM_LINE_PATTERN.test(platform.lineName));
  return isTramStop ? `${name}電停` : `${name}駅`;
}

function formatWaitLabel(headwayMin: number): string {
  if (headwayMin < MIN_SPARSE_HEADWAY_MIN) return `待ち時間（約${headwayMin}分間隔）`;
  const roundedMin = Math.round(headwayMin / SPARSE_HEADWAY_STEP_MIN) * SPARSE_HEADWAY_STEP_MIN;
  return `待ち時間（約${roundedMin}分間隔、時刻表をご確認ください）`;
}

function formatRideLabel({
  firstHop: { from },
  lastHop: { to },
  trainType,
  fare,
  delayMin,
}: Ride): string {
  const train = trainType ? `${from.lineName} ${trainType}` : from.lineName;
  const isThroughService = fare === 'ordinary' && from.lineName !== to.lineName;
  const throughNote = isThroughService ? `（${to.lineName}直通）` : '';
  const delayNote = delayMin > 0 ? `（約${delayMin}分の遅れ）` : '';
  return `${train} ${from.name}→${to.name}${throughNote}${delayNote}`;
}

function formatTransferLabel(fromName: string, toName: string): string {
  return fromName === toName ? `${fromName}で乗り換え` : `${fromName}から${toName}へ乗り換え`;
}
