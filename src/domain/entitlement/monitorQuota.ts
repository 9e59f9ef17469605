import { z } from 'zod';
import { getWeekStart, type LocalDate, localDateSchema } from '~/domain/time/localDate';

export const FREE_MONITOR_LIMIT = 3;

export const monitorQuotaSchema = z.object({
  weekStart: localDateSchema.nullable(),
  /** The plans monitored in that week, in order of first use. The first three are the free ones. */
  planIds: z.array(z.string()),
});
export type MonitorQuota = z.infer<typeof monitorQuotaSchema>;

export const UNUSED_MONITOR_QUOTA: MonitorQuota = { weekStart: null, planIds: [] };

function listUsesThisWeek(quota: MonitorQuota, today: LocalDate): string[] {
  return quota.weekStart === getWeekStart(today) ? quota.planIds : [];
}

export function countRemainingFreeUses(quota: MonitorQuota, today: LocalDate): number {
  return Math.max(0, FREE_MONITOR_LIMIT - listUsesThisWeek(quota, today).length);
}

export function recordMonitorUse(
  quota: MonitorQuota,
  planId: string,
  today: LocalDate,
): MonitorQuota {
  const planIds = new Set(listUsesThisWeek(quota, today)).add(planId);
  return { weekStart: getWeekStart(today), planIds: [...planIds] };
}

export function exceedsFreeLimit(quota: MonitorQuota, planId: string): boolean {
  return quota.planIds.indexOf(planId) >= FREE_MONITOR_LIMIT;
}

export function canMonitorForFree(quota: MonitorQuota, planId: string, today: LocalDate): boolean {
  return !exceedsFreeLimit(recordMonitorUse(quota, planId, today), planId);
}
