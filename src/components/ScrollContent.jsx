import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import ScreenFooter from './ScreenFooter.jsx';
import { useContentStyle } from '../hooks/useLayout.js';
import { spacing } from '../styles/theme.js';

/** The scrolling body of a `Screen`. The focused field and `footer` stay above the keyboard. */
export default function ScrollContent({ footer, children, ...scrollViewProps }) {
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        {...scrollViewProps}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
