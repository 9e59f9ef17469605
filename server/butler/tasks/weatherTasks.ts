import type { Forecast } from '@contracts/weather';
import type { PlannedDay } from '@server/butler/plannedDay';
import { includeIf, type Task } from './task';

const FOLDING_UMBRELLA_PERCENT = 30;

const SNOW_DRIVING_TASKS: Task[] = [
  {
    key: 'checkWinterTires',
    phase: 'earlyEvening',
    durationMin: 5,
    text: '冬用タイヤやチェーンの備えを確かめる',
    note: '雪の予報です。備えがなければ、車以外の行き方をご検討ください。',
    isRequired: true,
  },
  {
    key: 'clearSnowFromCar',
    phase: 'outside',
    durationMin: 15,
    text: '車の雪を下ろす',
    note: '窓だけでなく、屋根とライトの雪も落としてから出発しましょう。',
    isRequired: true,
    replaces: ['defrostWindshield'],
  },
];

export function listWeatherTasks(day: PlannedDay, forecast: Forecast): Task[] {
  switch (forecast.weatherCode) {
    case 'rain':
      return listRainTasks(day, forecast);
    case 'snow':
      return listSnowTasks(day);
    case 'storm':
      return listStormTasks(day);
    case 'clear':
    case 'cloud':
      return listShowerTasks(day, forecast);
  }
}

function listShowerTasks(day: PlannedDay, forecast: Forecast): Task[] {
  const isShowerLikely = (forecast.precipitationPercent ?? 0) >= FOLDING_UMBRELLA_PERCENT;
  return includeIf(day.hasOuting && isShowerLikely, {
    key: 'takeFoldingUmbrella',
    phase: 'door',
    durationMin: 1,
    text: '折りたたみ傘をかばんに入れる',
    note: `${describePrecipitation(forecast)}念のためお持ちください。`,
  });
}

function listRainTasks(day: PlannedDay, forecast: Forecast): Task[] {
  return [
    buildUmbrellaTask(day, `雨の予報です。${describePrecipitation(forecast)}`),
    ...includeIf(day.hasOuting && day.firstDeparture?.mode !== 'car', {
      key: 'prepareRainShoes',
      phase: 'evening',
      durationMin: 5,
      text: '雨に強い靴とタオルを出しておく',
      note: '雨の予報です。替えの靴下もあると、着いてから快適です。',
      replaces: ['prepareWalkingShoes'],
    }),
  ];
}

function listSnowTasks(day: PlannedDay): Task[] {
  const reason = '雪の予報です。';
  const disruptionTasks = listDisruptionTasks(day, reason);
  if (day.firstDeparture?.mode === 'car') return [...SNOW_DRIVING_TASKS, ...disruptionTasks];
  return [
    buildUmbrellaTask(day, `${reason}足元にお気をつけください。`),
    ...disruptionTasks,
    ...includeIf(day.hasOuting, {
      key: 'prepareSnowShoes',
      phase: 'evening',
      durationMin: 5,
      text: '滑りにくい靴を出しておく',
      note: `${reason}朝は道が凍っているかもしれません。`,
      replaces: ['prepareWalkingShoes'],
    }),
  ];
}

function listStormTasks(day: PlannedDay): Task[] {
  const reason = '荒れたお天気の予報です。';
  return [
    {
      key: 'secureBalcony',
      phase: 'earlyEvening',
      durationMin: 10,
      text: '外の飛ばされやすいものをしまう',
      note: `${reason}すでに風が強ければ、無理に外へ出ないでください。`,
    },
    ...listDisruptionTasks(day, reason),
    ...includeIf(day.hasOuting, {
      key: 'takeRainwear',
      phase: 'door',
      durationMin: 1,
      text: '雨具を持つ',
      note: '風が強いときは、傘よりレインコートが頼りになります。',
      replaces: ['takeSunProtection'],
      isRequired: true,
    }),
  ];
}

function listDisruptionTasks(
  { firstDeparture, leavesBeforeNoon }: PlannedDay,
  reason: string,
): Task[] {
  if (firstDeparture === null || firstDeparture.mode === 'walk') return [];
  const disruption = firstDeparture.mode === 'car' ? '通行止めや規制' : '運休や遅れ';
  return [
    {
      key: 'checkDisruption',
      phase: 'chores',
      durationMin: 5,
      text: leavesBeforeNoon
        ? `${disruption}がないか確かめる`
        : `午後の${disruption}の見込みを確かめる`,
      note: `${reason}早めにわかれば、別の行き方を選べます。`,
      isRequired: true,
      replaces: ['checkTransitStatus', 'checkRoadStatus'],
    },
  ];
}

function buildUmbrellaTask(day: PlannedDay, note: string): Task {
  return {
    key: 'takeUmbrella',
    phase: 'door',
    durationMin: 1,
    text: day.firstDeparture ? '傘を持つ' : 'お出かけに備えて傘を出しておく',
    note,
    isRequired: day.hasOuting,
    replaces: ['takeSunProtection'],
  };
}

/** The percent sign stays outside the bold span: markdown cannot close one after punctuation. */
function describePrecipitation({ precipitationPercent }: Forecast): string {
  return precipitationPercent === null ? '' : `降水確率は**${precipitationPercent}**%です。`;
}
