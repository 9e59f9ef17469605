import type { Forecast } from '@contracts/weather';
import { getLocalHourAt } from '@server/butler/localTime';
import type { PlannedDay } from '@server/butler/plannedDay';
import { includeIf, type Task } from './task';

const PIPE_FREEZE_C = -4;
const WINDSHIELD_FROST_C = 1;
const COLD_MORNING_C = 5;
const WARM_NIGHT_C = 25;
const HOT_DAY_C = 30;
const WIDE_RANGE_C = 10;
const STRONG_SUN_END_HOUR = 16;

export function listTemperatureTasks(day: PlannedDay, forecast: Forecast): Task[] {
  const lowC = forecast.minTemperatureC ?? forecast.temperatureC;
  const highC = forecast.maxTemperatureC ?? forecast.temperatureC;
  if (highC !== null && highC >= HOT_DAY_C) return listHeatTasks(day, lowC, highC);
  if (lowC !== null && lowC <= COLD_MORNING_C) return listColdTasks(day, lowC);
  if (lowC === null || highC === null) return [];
  return includeIf(day.hasOuting && highC - lowC >= WIDE_RANGE_C, {
    key: 'takeExtraLayer',
    phase: 'door',
    durationMin: 1,
    text: '羽織れるものを一枚持つ',
    note: `朝と昼とで、気温が${formatTemperature(highC - lowC)}ほど違う予報です。`,
  });
}

function listColdTasks(day: PlannedDay, lowC: number): Task[] {
  const reason = `${formatTemperature(lowC)}まで冷え込む予報です。`;
  const isDrivingEarly = day.firstDeparture?.mode === 'car' && day.leavesBeforeNoon;
  return [
    ...includeIf(isDrivingEarly && lowC <= WINDSHIELD_FROST_C, {
      key: 'defrostWindshield',
      phase: 'outside',
      durationMin: 5,
      text: 'フロントガラスの霜を取る',
      note: `${reason}ガラスが凍っているかもしれません。`,
      isRequired: true,
    }),
    ...includeIf(lowC <= PIPE_FREEZE_C, {
      key: 'protectPipes',
      phase: 'evening',
      durationMin: 5,
      text: '水道の凍結に備える',
      note: `${reason}水抜きや、屋外の蛇口の保温をしておきましょう。`,
    }),
    ...includeIf(day.hasOuting, {
      key: 'prepareWarmClothes',
      phase: 'evening',
      durationMin: 5,
      text: 'コートと手袋を出しておく',
      note: `${reason}暖かくしてお出かけください。`,
    }),
    {
      key: 'setHeaterTimer',
      phase: 'windDown',
      durationMin: 5,
      text: '起きる少し前に暖房が入るようにする',
      note: `${reason}部屋が暖かいと、布団から出やすくなります。`,
    },
  ];
}

function listHeatTasks(day: PlannedDay, lowC: number | null, highC: number): Task[] {
  const reason = `${formatTemperature(highC)}まで上がる予報です。`;
  return [
    {
      key: 'prepareColdDrink',
      phase: 'spare',
      durationMin: 5,
      text: '冷たい飲み物を用意する',
      note: `${reason}こまめに飲めるようにしておきましょう。`,
      replaces: ['fillWaterBottle', 'takeWalk'],
    },
    ...includeIf(isOutInSun(day), {
      key: 'takeSunProtection',
      phase: 'door',
      durationMin: 1,
      text: '日傘か帽子を持つ',
      note: '暑い一日になりそうです。なるべく日陰をお選びください。',
    }),
    ...includeIf(lowC !== null && lowC >= WARM_NIGHT_C, {
      key: 'coolBedroom',
      phase: 'bath',
      durationMin: 5,
      text: '寝室を先に涼しくしておく',
      note: `夜も${formatTemperature(WARM_NIGHT_C)}を下回らず、寝苦しくなりそうです。`,
    }),
  ];
}

function isOutInSun({ firstDeparture, hasOuting, date, timeZone }: PlannedDay): boolean {
  if (firstDeparture === null) return hasOuting;
  const sunEndAt = getLocalHourAt(date, STRONG_SUN_END_HOUR, timeZone);
  return firstDeparture.mode !== 'car' && firstDeparture.leaveBy < sunEndAt;
}

function formatTemperature(temperatureC: number): string {
  const degrees = Math.round(temperatureC);
  return `**${degrees < 0 ? '氷点下' : ''}${Math.abs(degrees)}度**`;
}
