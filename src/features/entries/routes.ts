import type { DueCategory } from '../../domain/dueItems';
import type { CalendarDate, Month } from '../../domain/types';
import type { ScreenMap } from '../../navigation/screenMap';
import { DueItemsScreen } from './screens/DueItemsScreen';
import { EntryDetailScreen } from './screens/EntryDetailScreen';
import { EntryFormScreen } from './screens/EntryFormScreen';

export interface EntryFormParams {
  /** The entry to edit. Without it the form creates one. */
  entryId?: string;
  /** The entry that a new one starts as a copy of. */
  duplicateId?: string;
  /** The date of a new entry. The default is today. */
  serviceDate?: CalendarDate;
  /** Opens the repeat options at once. */
  startsSeries?: boolean;
}

export type EntriesParamList = {
  EntryForm: EntryFormParams | undefined;
  EntryDetail: { entryId: string };
  DueItems: { month: Month; status: DueCategory };
};

export const entriesScreens: ScreenMap<EntriesParamList> = {
  EntryForm: EntryFormScreen,
  EntryDetail: EntryDetailScreen,
  DueItems: DueItemsScreen,
};
