import { StyleSheet, View } from 'react-native';

import PlatformTile from './PlatformTile.jsx';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import Logo from '../../../components/Logo.jsx';
import { spacing } from '../../../styles/theme.js';

export default function SyncIntroduction() {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <Logo size={36} />
        <Icon name="swap-horizontal" color="secondary" />
        <PlatformTile bookingSource="airbnb" />
        <PlatformTile bookingSource="bookingCom" />
        <PlatformTile bookingSource="vrbo" />
      </View>
      <AppText variant="rowTitle">One calendar for every platform</AppText>
      <AppText variant="caption" color="secondary">
        Stayline checks for their bookings every 5 minutes, and your own bookings close the dates
        there.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
