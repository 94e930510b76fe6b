import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type RowMap, SwipeListView, SwipeRow } from 'react-native-swipe-list-view';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { SectionHeader } from '../../../components/Section';
import type { Entry, Installment, Month } from '../../../domain/types';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { useAppNavigation } from '../../../navigation/routes';
import { createStyles, radius, spacing } from '../../../theme';
import { useMarkReceived } from '../../payments/hooks/useMarkReceived';
import { useDeleteEntries } from '../hooks/useDeleteEntries';
import { SWIPE_ACTION_WIDTH, SwipeActions } from './SwipeActions';

// The library's types predate React 18, which stopped declaring `children` implicitly.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

/** About one screen below the list's header. A section is at least three cells. */
const INITIAL_SECTION_COUNT = 4;
const INITIAL_CELL_COUNT = 3 * INITIAL_SECTION_COUNT;
/** With the library's 2 dp, the swipe takes over a tap whose finger moves slightly. */
const TOUCH_SLOP = 8;

export interface SwipeItem {
  key: string;
  entry: Entry;
  /** The installment that "Mark received" settles, if one is open. */
  openInstallment: Installment | undefined;
}

export interface SwipeSection<Item> {
  key: string;
  data: Item[];
}

interface SwipeListProps<Item> {
  /** The month that `sections` are for. */
  month: Month;
  sections: SwipeSection<Item>[];
  header: ReactElement;
  emptyState: ReactElement;
  describeSection(section: SwipeSection<Item>): { title: string; summary: string };
  renderRow(item: Item, onPress: () => void): ReactNode;
}

/** `SwipeRow` wraps the `onPress` of its direct child, so that a press also closes the open row. */
function RowFace({ onPress, render }: { onPress(): void; render(onPress: () => void): ReactNode }) {
  return <View style={useStyles().face}>{render(onPress)}</View>;
}

/** A virtualized list of entry rows in cards, each of which swipes to "Mark received" and "Delete". */
export function SwipeList<Item extends SwipeItem>({
  month,
  sections,
  header,
  emptyState,
  describeSection,
  renderRow,
}: SwipeListProps<Item>) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const markReceived = useMarkReceived();
  const deleteEntries = useDeleteEntries();
  // Only the swiped row mounts its actions, which keeps the others light and out of screen readers.
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  // A new month replaces every mounted row, so its first frame has only those that are in view.
  const isNewMonth = useDeferredValue(month) !== month;

  function renderActions({ key, entry, openInstallment }: Item, rows: RowMap<Item>) {
    function closeRow() {
      rows[key]?.closeRow();
      setSwipedKey(null);
    }
    return (
      <SwipeActions
        onMarkReceived={
          openInstallment &&
          (() => {
            closeRow();
            void markReceived(entry, openInstallment);
          })
        }
        onDelete={() => {
          closeRow();
          void deleteEntries([entry]);
        }}
      />
    );
  }

  const lastKeys = useMemo(
    () => new Set(sections.map(({ data }) => data[data.length - 1].key)),
    [sections],
  );

  return (
    <SwipeListView<Item>
      useSectionList
      sections={isNewMonth ? sections.slice(0, INITIAL_SECTION_COUNT) : sections}
      keyExtractor={item => item.key}
      extraData={swipedKey}
      closeOnRowBeginSwipe
      swipeGestureBegan={setSwipedKey}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader {...describeSection(section as SwipeSection<Item>)} />
        </View>
      )}
      renderItem={({ item, index }, rows) => {
        const openValue = -SWIPE_ACTION_WIDTH * (item.openInstallment ? 2 : 1);
        return (
          <SwipeRow
            disableRightSwipe
            disableHiddenLayoutCalculation
            rightOpenValue={openValue}
            stopRightSwipe={openValue}
            swipeToOpenPercent={25}
            directionalDistanceChangeThreshold={TOUCH_SLOP}
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              lastKeys.has(item.key) && styles.lastRow,
            ]}
          >
            {item.key === swipedKey ? renderActions(item, rows) : <View />}
            <RowFace
              onPress={() => navigation.navigate('EntryDetail', { entryId: item.entry.id })}
              render={onPress => renderRow(item, onPress)}
            />
          </SwipeRow>
        );
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.sm },
  sectionHeader: { marginTop: spacing.sm, marginBottom: 6 },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  face: { backgroundColor: colors.card },
}));
