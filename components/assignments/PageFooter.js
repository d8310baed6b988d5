import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { Banner } from '../feedback/Banner';

/** The end of a paged list. page is the result of usePagedSubscription. */
export function PageFooter({ page, accessibilityLabel }) {
  const { hasMore, isLoadingMore, loadMore, status, retry } = page;
  if (!hasMore) return null;

  if (isLoadingMore && status === 'offline') {
    return (
      <Banner
        variant="offline"
        message="Older ones will load when you reconnect"
        style={styles.footer}
      />
    );
  }
  if (isLoadingMore && status === 'error') {
    return (
      <Banner
        variant="error"
        message="Couldn't load older ones"
        actionLabel="Retry"
        onAction={retry}
        style={styles.footer}
      />
    );
  }
  return (
    <Button
      label="Show older"
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="medium"
      isLoading={isLoadingMore}
      onPress={loadMore}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});
