import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PercentageFigure } from '../common/Figure';
import { CourtThumbnail } from '../court/CourtThumbnail';

export const HERO_HEIGHT = 148;

const THUMBNAIL_WIDTH = 124;

/** A large FG% with its counts and a pill, beside a CourtThumbnail drawn from thumbnailProps. */
export function PercentageHero({ label, totals, pill, thumbnailProps, ...cardProps }) {
  return (
    <Card isHero style={styles.card} {...cardProps}>
      <View style={styles.summary}>
        <AppText variant="overline" color={COLORS.textSecondary}>
          {label}
        </AppText>
        <PercentageFigure totals={totals} size="xxl" style={styles.figure} />
        <AppText variant="caption" color={COLORS.textSecondary} style={styles.counts}>
          {`${formatCount(totals.makes)} of ${formatQuantity(totals.attempts, 'shot')}`}
        </AppText>
        {pill}
      </View>
      <CourtThumbnail width={THUMBNAIL_WIDTH} {...thumbnailProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HERO_HEIGHT,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1, alignItems: 'flex-start' },
  figure: { marginTop: -2, marginBottom: -6 },
  counts: { marginBottom: SPACING.xs },
});
