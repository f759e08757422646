import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles } from '../contexts/ThemeContext.jsx';
import { useEntryProgress } from '../hooks/useEntryProgress.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const NestedLayerContext = createContext(null);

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

function OverlayLayer({ isCovered = false, onClose, style, children }) {
  return (
    <View
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Backdrop onPress={onClose} />
      {children}
    </View>
  );
}

function ModalOverlay(layerProps) {
  const [nestedLayerProps, setNestedLayerProps] = useState(null);
  const { label, onClose } = nestedLayerProps ?? layerProps;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <NestedLayerContext value={setNestedLayerProps}>
          <OverlayLayer {...layerProps} isCovered={nestedLayerProps !== null} />
        </NestedLayerContext>
        {nestedLayerProps && <OverlayLayer {...nestedLayerProps} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Renders into the enclosing modal, because iOS fails to dismiss a modal that presents another. */
function NestedOverlay(layerProps) {
  const setNestedLayerProps = use(NestedLayerContext);
  useLayoutEffect(() => {
    setNestedLayerProps(layerProps);
    return () => setNestedLayerProps(null);
  }, [setNestedLayerProps, layerProps]);
  return null;
}

/**
 * The base of sheets, dialogs and the menu. It hides while another screen covers its own, and it
 * closes without an animation, because iOS cannot present a view while another is being dismissed.
 * An overlay that opens above another must be rendered inside it.
 */
export default function Overlay({ isVisible, ...layerProps }) {
  const isScreenFocused = useIsFocused();
  const isNested = use(NestedLayerContext) !== null;
  if (!isVisible || !isScreenFocused) {
    return null;
  }
  return isNested ? <NestedOverlay {...layerProps} /> : <ModalOverlay {...layerProps} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.backdrop },
  });
