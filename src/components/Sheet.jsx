import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { useEntryProgress } from '../hooks/useEntryProgress.js';

const ENTRY_DISTANCE = 240;
const DISMISS_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 8;

function SheetPanel({ title, height, footer, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const entryProgress = useEntryProgress();
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    });

  const position = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { marginTop: insets.top }]}>
      <Animated.View style={[styles.panel, { height, paddingBottom: insets.bottom }, position]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet with scrolling `children`, which mount each time that it opens. A fixed `height`
 * keeps its controls in place while its content changes.
 */
export default function Sheet({ isVisible, ...panelProps }) {
  return (
    <Overlay isVisible={isVisible} label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingTop: spacing.sm,
      pointerEvents: 'box-none',
    },
    panel: {
      width: '100%',
      maxWidth: sizes.maxSheetWidth,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.controlTrack,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  });
