import { type ComponentProps, type ReactElement, type ReactNode, useMemo, useState } from 'react';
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
import { useIsFirstFrame } from './useIsFirstFrame';

// The library's types predate React 18, which stopped declaring `children` implicitly.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

/** About one screen below the list's header. */
const INITIAL_ROW_COUNT = 4;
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

interface SectionHeading {
  title: string;
  summary: string;
}

interface SwipeListProps<Item> {
  /** The month that `sections` are for. */
  month: Month;
  sections: SwipeSection<Item>[];
  header: ReactElement;
  emptyState: ReactElement;
  describeSection(section: SwipeSection<Item>): SectionHeading;
  renderRow(item: Item, onPress: () => void): ReactNode;
}

interface Cell<Item> {
  item: Item;
  section: SwipeSection<Item>;
  isFirst: boolean;
  isLast: boolean;
}

/** Most days have one entry, for which a `SectionList` would mount and measure three cells. */
function toCells<Item>(sections: SwipeSection<Item>[]): Cell<Item>[] {
  return sections.flatMap(section =>
    section.data.map((item, index, items) => ({
      item,
      section,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

type SwipeCellProps = ComponentProps<typeof SwipeRow> & { heading?: SectionHeading };

/** `rowProps` include the ref and the callbacks that `SwipeListView` adds to each rendered item. */
function SwipeCell({ heading, ...rowProps }: SwipeCellProps) {
  const styles = useStyles();
  return (
    <>
      {heading && (
        <View style={styles.sectionHeader}>
          <SectionHeader {...heading} />
        </View>
      )}
      <SwipeRow {...rowProps} />
    </>
  );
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
  const isNewMonth = useIsFirstFrame(month);

  function renderActions({ key, entry, openInstallment }: Item, rows: RowMap<Cell<Item>>) {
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

  const cells = useMemo(() => toCells(sections), [sections]);

  return (
    <SwipeListView<Cell<Item>>
      data={isNewMonth ? cells.slice(0, INITIAL_ROW_COUNT) : cells}
      keyExtractor={cell => cell.item.key}
      extraData={swipedKey}
      closeOnRowBeginSwipe
      swipeGestureBegan={setSwipedKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { item, section, isFirst, isLast } }, rows) => {
        const openValue = -SWIPE_ACTION_WIDTH * (item.openInstallment ? 2 : 1);
        return (
          <SwipeCell
            heading={isFirst ? describeSection(section) : undefined}
            disableRightSwipe
            disableHiddenLayoutCalculation
            rightOpenValue={openValue}
            stopRightSwipe={openValue}
            swipeToOpenPercent={25}
            directionalDistanceChangeThreshold={TOUCH_SLOP}
            style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
          >
            {item.key === swipedKey ? renderActions(item, rows) : <View />}
            <RowFace
              onPress={() => navigation.navigate('EntryDetail', { entryId: item.entry.id })}
              render={onPress => renderRow(item, onPress)}
            />
          </SwipeCell>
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
