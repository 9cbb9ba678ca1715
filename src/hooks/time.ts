import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { useMemo } from 'react';
import { addCalendarDays } from '../domain/nextDue';
import type { Clock } from '../services/Clock';
import { getServerTime } from '../sync/session';
import { useAppSelector, useSession } from './context';

/** Returns a clock that is corrected to the server's time, as the instants in records are. */
export function useServerClock(): Clock {
  const session = useSession();
  return useMemo(() => ({ getTime: () => getServerTime(session) }), [session]);
}

/** Returns the company's date at the last pull plus the days since, as yyyy-MM-dd. */
export function useCompanyDate(): string {
  const clock = useServerClock();
  return useAppSelector(({ sync: { lastPull } }) => {
    const time = clock.getTime();
    return lastPull
      ? addCalendarDays(lastPull.companyDate, differenceInCalendarDays(time, lastPull.serverTime))
      : formatISO(time, { representation: 'date' });
  });
}
