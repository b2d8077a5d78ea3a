import {useEffect, useEffectEvent, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, StyleSheet, View, type FlatListProps} from 'react-native';

import {CommonStyles, Spacing, usePalette} from '../Theme';
import type {PagedList, PageLoadMode} from '../Models/PagedList';
import {Banner} from './Banner';
import {LinkButton} from './LinkButton';
import {ErrorView, LoadingView, StatusView} from './StatusView';

interface PagedListViewProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  ref?: Ref<FlatList<Item>>;
  list: PagedList<Item>;
  isOnline: boolean;
  header?: ReactNode;
  emptyView: ReactElement;
  onLoad(mode: PageLoadMode): void;
}

/** A server list with pull to refresh, endless paging, and its loading, error and offline states. */
export function PagedListView<Item>({
  list,
  isOnline,
  header,
  emptyView,
  onLoad,
  ...listProps
}: PagedListViewProps<Item>) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {items, nextCursor, pageCount, loadMode, failure} = list;
  const retryLoad = () => failure && onLoad(failure.mode);
  const loadNextPage = () => nextCursor && !loadMode && !failure && onLoad('next');

  const retryOnReconnection = useEffectEvent(retryLoad);
  useEffect(() => {
    if (isOnline) retryOnReconnection();
  }, [isOnline]);

  // A list whose loaded items have all been removed reports no end.
  const loadAfterRemoval = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (items.length === 0) loadAfterRemoval();
  }, [items.length]);

  const failureBanner = failure && items.length > 0 && (
    <Banner
      severity="warning"
      message={isOnline ? failure.message : t('community.offlineTitle')}
      action={{label: t('common.retry'), onPress: retryLoad}}
    />
  );

  function renderEmptyState() {
    if (!failure) return pageCount === 0 || nextCursor ? <LoadingView /> : emptyView;
    if (isOnline) return <ErrorView message={failure.message} onRetry={retryLoad} />;
    return <StatusView icon="wifi-off" title={t('community.offlineTitle')} message={t('community.offlineMessage')} />;
  }

  function renderFooter() {
    if (!nextCursor || items.length === 0) return null;
    if (loadMode === 'next') return <LoadingView />;
    if (failure?.mode === 'next') return <View style={styles.footer}>{failureBanner}</View>;
    return <LinkButton label={t('community.showMore')} onPress={() => onLoad('next')} />;
  }

  return (
    <FlatList
      data={items}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Android's default detaches clipped views, which ends their text selection and input focus.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <View style={CommonStyles.stack}>
          {header}
          {failure?.mode !== 'next' && failureBanner}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      refreshControl={
        <RefreshControl
          refreshing={loadMode === 'refresh'}
          tintColor={palette.link}
          onRefresh={() => onLoad('refresh')}
        />
      }
      onEndReachedThreshold={1}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: Spacing.md},
  footer: {paddingTop: Spacing.md},
});
