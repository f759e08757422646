import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../contexts/ThemeContext.jsx';
import { useContentStyle, useLayout } from '../hooks/useLayout.js';
import { spacing } from '../styles/theme.js';

/** The bar at the bottom of a screen that holds its main action. It rises with the keyboard. */
export default function ScreenFooter({ onHeightChange, children }) {
  const styles = useStyles(createStyles);
  const { bottom, left, right } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentStyle();
  const paddingVertical = useLayout().isPhoneLandscape ? spacing.xs : spacing.md;
  // The background extends under the safe areas that `Screen` keeps free.
  const safeAreaFill = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, safeAreaFill]}>
        <View
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
          style={[styles.content, { paddingHorizontal, paddingVertical }]}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    content: { gap: spacing.sm },
  });
