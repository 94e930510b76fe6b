import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Reads the clock on each render, and renders again on return to the foreground. */
export function useDayPeriod(): DayPeriod {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => requestRender());
    return () => subscription.remove();
  }, []);
  return getDayPeriod(new Date(clock.getTime()).getHours());
}
