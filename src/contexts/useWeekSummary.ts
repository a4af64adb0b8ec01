import {useMemo} from 'react';
import {getWeekSummary, type WeekSummary} from '../domain/analysis/calendar';
import {useRuns} from './useRuns';
import {useToday} from './useToday';

export function useWeekSummary(): WeekSummary {
  const runs = useRuns();
  const today = useToday();
  return useMemo(() => getWeekSummary(runs, today), [runs, today]);
}
