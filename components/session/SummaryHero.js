import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getSessionTitle } from '../../utils/format';
import { AppText } from '../common/AppText';
import { PercentageFigure } from '../common/Figure';
import { Pill } from '../common/Pill';

function getStatusPill(session, isWorkoutComplete) {
  const success = { icon: 'check-circle', color: COLORS.success };
  if (isWorkoutComplete) return { ...success, label: 'Workout complete' };
  if (session.assignmentId === null) return { ...success, label: 'Session saved' };
  return { icon: 'progress-check', color: COLORS.assigned, label: 'Progress saved' };
}

/** The top of Session Summary: what was saved, and its FG%. */
export function SummaryHero({ session, teamName, isWorkoutComplete }) {
  return (
    <View style={styles.hero}>
      <Pill {...getStatusPill(session, isWorkoutComplete)} />
      <PercentageFigure totals={session} size="hero" style={styles.figure} />
      <AppText role="heading" variant="caption" color={COLORS.textSecondary} align="center">
        {[getSessionTitle(session), teamName].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: SPACING.sm },
  figure: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
