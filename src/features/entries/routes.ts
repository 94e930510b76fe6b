import type { DueCategory } from '../../domain/dueItems';
import type { CalendarDate, Month } from '../../domain/types';
import type { ScreenMap } from '../../navigation/screenMap';

export type EntriesParamList = {
  EntryForm: { entryId?: string; serviceDate?: CalendarDate } | undefined;
  EntryDetail: { entryId: string };
  DueItems: { month: Month; status: DueCategory };
};

export const entriesScreens: ScreenMap<EntriesParamList> = {};
