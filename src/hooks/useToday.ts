import type { LocalDate } from '~/domain/time/localDate';
import { getToday } from '~/domain/time/zonedTime';
import { selectDisplayTime } from '~/state/selectors';
import { useAppState } from './useRuntime';

export function useToday(): LocalDate {
  return useAppState((state) => getToday(selectDisplayTime(state)));
}
