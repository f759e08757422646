import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import Badge from './Badge.jsx';
import Card from './Card.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';

/** A card in the colour of `unit`, with `title`, `badge` and `trailing` above `children`. */
export default function ReservationCard({ unit, title, badge, trailing, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={[styles.colorBar, unit && { backgroundColor: unit.color }]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.titleGroup}>
            <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            {badge && badge.label !== title && <Badge {...badge} />}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    colorBar: { width: 4, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
    content: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', gap: spacing.sm },
    titleGroup: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
  });
