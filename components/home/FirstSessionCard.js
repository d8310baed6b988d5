import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CourtThumbnail } from '../court/CourtThumbnail';

const PROMPT = 'No shots yet — start your first session';
const TWO_LINE_PROMPT = PROMPT.replace('— ', '—\n');
const HIGHLIGHTED_ZONE_IDS = [11];
// Keeps the buttons below the card on screen on a short phone.
const COURT_WIDTH_PER_WINDOW_HEIGHT = 0.22;

/** Home's hero for a user with no shots. isCompact leaves room for teams and assignments. */
export function FirstSessionCard({ isCompact }) {
  const courtWidth = Math.round(useWindowDimensions().height * COURT_WIDTH_PER_WINDOW_HEIGHT);

  if (isCompact) {
    return (
      <Card isHero style={styles.compactCard}>
        <CourtThumbnail width={72} zoneIds={HIGHLIGHTED_ZONE_IDS} />
        <AppText variant="bodyStrong" style={styles.compactPrompt}>
          {TWO_LINE_PROMPT}
        </AppText>
      </Card>
    );
  }

  return (
    <Card isHero style={styles.card}>
      <CourtThumbnail width={courtWidth} zoneIds={HIGHLIGHTED_ZONE_IDS} />
      <AppText variant="heading" align="center" style={styles.prompt}>
        {TWO_LINE_PROMPT}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        Tap a zone, then Make or Miss. Your court fills in as you shoot.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  prompt: { marginTop: SPACING.sm },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  compactPrompt: { flexShrink: 1 },
});
