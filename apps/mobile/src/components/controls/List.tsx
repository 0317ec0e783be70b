import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useWorkspace } from '../../providers/workspace';
import { GUTTER, MAIN_BUTTON } from '../../theme';
import { Column } from './Layout';
import { Spinner } from './Placeholder';

interface Props<Item> {
  items: readonly Item[];
  render: (item: Item) => ReactElement;
  isLoading?: boolean;
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
}

const GAP = 12;

/** A virtualised list that syncs when pulled down, and ends clear of the floating button. */
export function List<Item extends { id: string }>({
  items,
  render,
  isLoading,
  empty,
  header,
  footer,
}: Props<Item>): ReactElement {
  const workspace = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void workspace.refresh().then(() => setIsRefreshing(false));
  };
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => render(item)}
      ListHeaderComponent={header ? <Column gap={GAP}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column gap={GAP}>{footer}</Column> : null}
      ListEmptyComponent={isLoading ? <Spinner /> : empty}
      refreshing={isRefreshing}
      onRefresh={refresh}
      initialNumToRender={7}
      windowSize={5}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, padding: GUTTER, paddingBottom: MAIN_BUTTON + 2 * GUTTER },
});
