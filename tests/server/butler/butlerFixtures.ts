import MarkdownIt from 'markdown-it';
import type { ButlerEvent, ButlerRequest } from '@contracts/butler';
import type { TravelMode } from '@contracts/travel';
import type { Forecast } from '@contracts/weather';
import { buildPlan, type Plan, type PlanState } from '@server/butler/buildPlan';

/** The fixtures plan Wednesday 2027-01-13 in Tokyo. */
export const getDayTime = (time: string) => `2027-01-13T${time}:00+09:00`;
export const getPreviousDayTime = (time: string) => `2027-01-12T${time}:00+09:00`;

/** Builds a one-hour event without a place. */
export function buildEvent(
  title: string,
  time: string,
  overrides: Partial<ButlerEvent> = {},
): ButlerEvent {
  const startAt = getDayTime(time);
  const endAt = new Date(Date.parse(startAt) + 3_600_000).toISOString();
  return { title, startAt, endAt, isAllDay: false, isOnline: false, departure: null, ...overrides };
}

export function buildOuting(
  title: string,
  time: string,
  leaveTime: string,
  mode: TravelMode = 'transit',
) {
  return buildEvent(title, time, { departure: { leaveBy: getDayTime(leaveTime), mode } });
}

export function buildAllDayEvent(title: string, overrides: Partial<ButlerEvent> = {}) {
  return buildEvent(title, '00:00', {
    endAt: '2027-01-14T00:00:00+09:00',
    isAllDay: true,
    ...overrides,
  });
}

export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    weatherCode: 'clear',
    precipitationPercent: 0,
    temperatureC: null,
    minTemperatureC: 12,
    maxTemperatureC: 18,
    areaName: '東京地方',
    issuedAt: getPreviousDayTime('11:00'),
    ...overrides,
  };
}

export function buildRequest(overrides: Partial<ButlerRequest> = {}): ButlerRequest {
  return {
    date: '2027-01-13',
    timeZone: 'Asia/Tokyo',
    wakeAt: getDayTime('07:00'),
    sleepGoalMin: 480,
    preparationMin: 45,
    events: [],
    forecast: null,
    recentNights: [],
    isRegeneration: false,
    ...overrides,
  };
}

interface PlanOptions extends Partial<ButlerRequest>, Partial<PlanState> {
  now?: string;
}

export function buildTestPlan({
  now = getPreviousDayTime('20:00'),
  doneTasks = [],
  regenerationCount = 0,
  statisticsByKey = new Map(),
  ...request
}: PlanOptions = {}) {
  return buildPlan(
    buildRequest(request),
    { doneTasks, regenerationCount, statisticsByKey },
    Date.parse(now),
  );
}

export const listKeys = (plan: Plan) => plan.tasks.map((task) => task.key);

export function getTask(plan: Plan, key: string) {
  const task = plan.tasks.find((candidate) => candidate.key === key);
  if (!task) throw new Error(`No task has key ${key}; the plan has ${listKeys(plan)}`);
  return task;
}

/** Returns HH:MM in Tokyo. */
export function formatTime(timestamp: number | null) {
  return timestamp === null
    ? null
    : new Date(timestamp + 9 * 3_600_000).toISOString().slice(11, 16);
}

const markdown = new MarkdownIt();
export const renderMarkdown = (source: string): string => markdown.render(source).trim();
export const escapeHtml = (text: string): string => markdown.utils.escapeHtml(text);
