import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText.jsx';
import Logo from '../../../components/Logo.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';

const MAX_FORM_WIDTH = 460;
/** Keeps the submit button, below the last field, above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

function BrandPanel() {
  const styles = useStyles(createStyles);
  const { top, left } = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  return (
    <View
      style={[
        styles.brandPanel,
        isLandscape && styles.sideBrandPanel,
        { paddingTop: top, paddingLeft: left },
      ]}
    >
      <View style={[styles.column, styles.brand]}>
        <Logo size={64} isInverted />
        <View>
          <AppText variant="display" color="onPrimary">
            Stayline
          </AppText>
          <AppText color="onPrimary">Every unit, every night, at a glance.</AppText>
        </View>
      </View>
    </View>
  );
}

/** The frame of the signed-out screens: the brand above the form, or beside it in landscape. */
export default function AuthLayout({ title, message, children }) {
  const styles = useStyles(createStyles);
  const { top, right, bottom } = useSafeAreaInsets();
  const { isLandscape, isPhoneLandscape } = useLayout();
  return (
    <View style={styles.screen}>
      {isLandscape && <BrandPanel />}
      <View style={styles.scrollArea}>
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={isPhoneLandscape ? 0 : KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            isLandscape && styles.centeredContent,
            { paddingRight: right, paddingBottom: bottom },
          ]}
        >
          {!isLandscape && <BrandPanel />}
          <View style={!isLandscape && styles.raisedPanel}>
            <View style={styles.column}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message && <AppText color="secondary">{message}</AppText>}
              {children}
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
      <View style={[styles.statusBarBackground, { height: top }]} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
    statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: colors.primary },
    scrollArea: { flex: 1 },
    centeredContent: { flexGrow: 1, justifyContent: 'center' },
    brandPanel: { justifyContent: 'center', backgroundColor: colors.primary },
    sideBrandPanel: { width: '40%' },
    brand: { paddingTop: 40, paddingBottom: 56 },
    raisedPanel: {
      marginTop: -radii.sheet,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    column: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      alignSelf: 'center',
      gap: spacing.lg,
      padding: spacing.xl,
    },
  });
