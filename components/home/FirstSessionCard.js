import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';

const PROMPT = 'No shots yet — start your first session';
const HIGHLIGHTED_ZONE_IDS = [11];
// Keeps the buttons below the card on screen on a short phone.
const COURT_WIDTH_PER_WINDOW_HEIGHT = 0.22;

/** Home's hero for a user with no shots. isCompact leaves room for teams and assignments. */
export function FirstSessionCard({ isCompact }) {
  const courtWidth = Math.round(useWindowDimensions().height * COURT_WIDTH_PER_WINDOW_HEIGHT);

  if (isCompact) {
    return (
      <Card isHero style={styles.compactCard}>
        <ListRow leading={<CourtThumbnail zoneIds={HIGHLIGHTED_ZONE_IDS} />} title={PROMPT} />
      </Card>
    );
  }

  return (
    <Card isHero style={styles.card}>
      <CourtThumbnail width={courtWidth} zoneIds={HIGHLIGHTED_ZONE_IDS} />
      <AppText variant="heading" align="center" style={styles.prompt}>
        {PROMPT}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        Tap a zone, then Make or Miss. Your court fills in as you shoot.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  compactCard: { paddingVertical: 0 },
  prompt: { maxWidth: 230, marginTop: SPACING.sm },
});
