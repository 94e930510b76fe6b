import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { Entry } from '../../../domain/types';
import { useAppNavigation } from '../../../navigation/routes';

/**
 * Returns a function that closes the form, and the entry detail below it if there is one.
 * The Calendar and Entries tabs move to the date of the saved entry.
 */
export function useReturnToList(): (entry: Entry) => void {
  const navigation = useAppNavigation();
  return function returnToList(entry) {
    const [opener, openerParent] = navigation.getState().routes.slice(0, -1).reverse();
    const isFromDetail = opener.name === 'EntryDetail';
    const tabName = getFocusedRouteNameFromRoute(isFromDetail ? openerParent : opener);
    if (tabName === 'Calendar') {
      navigation.popTo('Tabs', { screen: tabName, params: { date: entry.serviceDate } });
    } else if (tabName === 'Entries') {
      navigation.popTo('Tabs', { screen: tabName, params: { entryId: entry.id } });
    } else {
      navigation.pop(isFromDetail ? 2 : 1);
    }
  };
}
