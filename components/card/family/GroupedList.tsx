import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/ui/ListCell';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { NoSearchResults } from './NoSearchResults';

export interface RowGroup {
  heading: ReactNode;
  /** Each element needs a key that is unique in the list. */
  rows: ReactElement[];
}

interface GroupedListProps {
  groups: readonly RowGroup[];
  emptyMessage: string;
  onRefresh: () => unknown;
}

export function GroupedList({ groups, emptyMessage, onRefresh }: GroupedListProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  const cells = groups.flatMap(({ heading, rows }) =>
    rows.map((row, index) => ({
      heading,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );

  return (
    <RecyclingList
      data={cells}
      keyExtractor={({ row }) => String(row.key)}
      renderItem={({ item: { heading, row, isFirst, isLast } }) => (
        <>
          {isFirst && <View style={styles.heading}>{heading}</View>}
          <ListCell isFirst={isFirst} isLast={isLast}>
            {row}
          </ListCell>
        </>
      )}
      getItemType={({ isFirst }) => (isFirst ? 'rowWithHeading' : 'row')}
      ListEmptyComponent={<NoSearchResults emptyMessage={emptyMessage} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
