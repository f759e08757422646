import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText.jsx';
import Icon from '../components/Icon.jsx';
import { useFormatter } from '../contexts/LocaleContext.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

function describeSyncStatus(status, formatCount) {
  if (status.rejectedCount > 0) {
    const text = `${formatCount(status.rejectedCount, 'change')} not saved`;
    return { icon: 'alert-circle-outline', color: 'danger', text };
  }
  if (status.pendingCount > 0) {
    const text = `${formatCount(status.pendingCount, 'change')} waiting to sync`;
    return { icon: 'cloud-upload-outline', color: 'warning', text };
  }
  if (!status.isOnline || !status.isServerReachable) {
    return { icon: 'cloud-offline-outline', color: 'secondary', text: 'Offline' };
  }
  if (!status.hasCompletedFirstSync) {
    return {
      icon: 'cloud-download-outline',
      color: 'secondary',
      text: 'Loading your reservations',
    };
  }
  return { icon: 'cloud-done-outline', color: 'accent', text: 'All changes synced' };
}

export default function SyncStatusLine() {
  const styles = useStyles(createStyles);
  const { icon, color, text } = describeSyncStatus(useSyncStatus(), useFormatter().formatCount);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color="secondary">
        {text}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
