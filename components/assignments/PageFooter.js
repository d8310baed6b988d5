import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { SectionFallback } from '../feedback/RemoteStatus';

/** The end of a paged list. page is the result of usePagedSubscription. */
export function PageFooter({ page, accessibilityLabel }) {
  const { hasMore, isLoadingMore, loadMore, status, retry } = page;
  if (!hasMore) return null;

  return (
    <SectionFallback
      status={isLoadingMore ? status : 'live'}
      offlineMessage="Older ones will load when you reconnect"
      errorMessage="Couldn't load older ones"
      onRetry={retry}
      style={styles.footer}
    >
      <Button
        label="Show older"
        accessibilityLabel={accessibilityLabel}
        variant="secondary"
        size="medium"
        isLoading={isLoadingMore}
        onPress={loadMore}
        style={styles.footer}
      />
    </SectionFallback>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});
