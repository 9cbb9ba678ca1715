import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { isConnectionError } from '../../../api/errors';
import { Banner, Button, CardList, ListSkeleton } from '../../../components/ui';
import { useRefresh, type Paging } from '../../../hooks';
import { theme } from '../../../theme';

interface Props<Item> {
  items: Item[];
  paging: Paging;
  renderItem: (item: Item) => ReactElement;
  header: ReactElement | null;
  /** Shown only once the server has confirmed that there are no items. */
  emptyState: ReactElement;
}

/** Lists the items that are on the phone, and fetches older pages as the user scrolls. */
export function PagedList<Item extends { id: string }>({
  items,
  paging,
  renderItem,
  header,
  emptyState,
}: Props<Item>): ReactElement {
  const { hasMore, isLoading, error, loadNextPage, reloadPages } = paging;
  const { isRefreshing, refreshRecords } = useRefresh();

  function renderFooter(): ReactElement | null {
    if (isLoading) {
      return items.length === 0 ? (
        <ListSkeleton />
      ) : (
        <ActivityIndicator aria-label="Loading" color={theme.colors.primary} />
      );
    }
    if (error) {
      return (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={
            isConnectionError(error)
              ? 'Older history needs a connection'
              : 'Older history could not be loaded'
          }
          message="Only what is saved on this phone is shown."
          action={{ label: 'Try again', onPress: hasMore ? loadNextPage : reloadPages }}
        />
      );
    }
    return hasMore ? (
      <Button label="Show older" variant="secondary" onPress={loadNextPage} />
    ) : null;
  }

  return (
    <CardList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      refreshing={isRefreshing}
      onRefresh={() => refreshRecords().then(reloadPages)}
      onEndReached={error ? undefined : loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoading || error ? null : emptyState}
      ListFooterComponent={renderFooter()}
    />
  );
}
