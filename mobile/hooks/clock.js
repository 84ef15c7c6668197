import { getLocalDate } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext.js';
import { useProfile } from './account.js';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the YYYY-MM-DD date in `timeZone` or else the phone's, and follows it past midnight. */
export function useToday(timeZone) {
  const { clock } = useServices();
  const getToday = () =>
    timeZone ? getDateInZone(clock.getTimestamp(), timeZone) : getLocalDate(clock.getTimestamp());
  return useQuery({
    queryKey: ['today', timeZone],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: DATE_CHECK_INTERVAL_MS,
  }).data;
}

export function useTeamTimeZone() {
  return useProfile({ staleTime: Infinity }).data?.team?.timeZone;
}

export function useTeamToday() {
  return useToday(useTeamTimeZone());
}
