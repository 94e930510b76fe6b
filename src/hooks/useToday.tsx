import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '../domain/dates';
import type { CalendarDate } from '../domain/types';
import { useServices } from '../services/ServicesContext';

const TodayContext = createContext<CalendarDate | null>(null);

/** The device's local date. It changes at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (!today) {
    throw new Error('useToday requires a TodayProvider');
  }
  return today;
}

export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(new Date(clock.getTime())));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateToday() {
      const now = new Date(clock.getTime());
      setToday(toCalendarDate(now));
      clearTimeout(timer);
      timer = setTimeout(updateToday, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext.Provider value={today}>{children}</TodayContext.Provider>;
}
