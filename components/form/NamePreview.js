import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';

const PICTURE_SIZE = 52;

/** Shows a name as others will see it. Until there is a valid name, it shows icon and placeholder. */
export function NamePreview({ name, icon, placeholder, caption }) {
  return (
    <Card isHero aria-hidden style={styles.card}>
      <ListRow
        leading={
          name ? (
            <Avatar name={name} size={PICTURE_SIZE} />
          ) : (
            <IconSquare icon={icon} size={PICTURE_SIZE} />
          )
        }
        title={name ?? placeholder}
        titleColor={name ? COLORS.text : COLORS.textSecondary}
        subtitle={caption}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
