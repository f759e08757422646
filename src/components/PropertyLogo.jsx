import { Image, StyleSheet, View } from 'react-native';

import { lightTheme } from '../styles/theme.js';

/** The owner's logo. It is made for paper, so its background is white in both themes. */
export default function PropertyLogo({ dataUri, size }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Image
        accessible
        aria-label="Property logo"
        source={{ uri: dataUri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: lightTheme.spacing.xs,
    borderWidth: 1,
    borderColor: lightTheme.colors.border,
    borderRadius: lightTheme.radii.control,
    backgroundColor: lightTheme.colors.surface,
  },
  image: { flex: 1 },
});
