import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import { spacing } from '../styles/theme.js';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="label" color="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
