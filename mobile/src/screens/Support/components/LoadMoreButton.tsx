import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme';

interface LoadMoreButtonProps {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => Promise<unknown>;
  };
}

/** Fetches the next page of an infinite query; renders nothing after the last page. */
export function LoadMoreButton({ query }: LoadMoreButtonProps) {
  const { t } = useTranslation('support');
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t(query.isFetchNextPageError ? 'loadMoreFailed' : 'loadMore')}
      variant="secondary"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', margin: spacing.md } });
