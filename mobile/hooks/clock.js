import { getLocalDate } from '@rondalog/domain/time.js';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext.js';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the phone's date as YYYY-MM-DD, and follows it past midnight. */
export function useToday() {
  const { clock } = useServices();
  const getToday = () => getLocalDate(clock.getTimestamp());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: DATE_CHECK_INTERVAL_MS,
  }).data;
}
