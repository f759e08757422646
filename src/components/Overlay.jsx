import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles } from '../contexts/ThemeContext.jsx';
import { useEntryProgress } from '../hooks/useEntryProgress.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

function Backdrop({ onPress }) {
  const styles = useStyles(createStyles);
  const entryProgress = useEntryProgress();
  const fade = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

/**
 * The base of sheets, dialogs and the menu. It hides while another screen covers its own, and it
 * closes without an animation, because iOS cannot present a view while another is being dismissed.
 * For the same reason, an overlay that opens above another must be rendered inside it.
 */
export default function Overlay({ isVisible, label, onClose, style, children }) {
  const styles = useStyles(createStyles);
  const isScreenFocused = useIsFocused();
  if (!isVisible || !isScreenFocused) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.fill, style]}>
        <Backdrop onPress={onClose} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.backdrop },
  });
