import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import { formatPercentage } from '../../utils/format';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';

export function PersonalBestCard({ result, previousBest }) {
  return (
    <Card accessible accentColor={COLORS.warning} style={styles.card}>
      <ListRow
        leading={<IconSquare icon="trophy" color={COLORS.warning} />}
        title="Personal best"
        subtitle={`${formatPercentage(result)} beats your record of ${formatPercentage(previousBest)}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
