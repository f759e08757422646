import { ScrollView, StyleSheet, View } from 'react-native';

import { useSplitLayout } from '../hooks/useSplitLayout.js';
import { spacing } from '../styles/theme.js';

/** Keeps `summary` fixed above the scrolling list in `children`, or beside it in landscape. */
export default function SplitLayout({ summary, children }) {
  const { isSideBySide, gutter, summaryWidth } = useSplitLayout();
  return (
    <View style={[styles.layout, isSideBySide && styles.sideBySideLayout]}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.summary, { width: summaryWidth, marginLeft: gutter }]}
        contentContainerStyle={styles.summaryContent}
      >
        {summary}
      </ScrollView>
      <View style={[styles.list, isSideBySide && styles.sideBySideList]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  sideBySideLayout: { flexDirection: 'row' },
  summary: { flexGrow: 0 },
  summaryContent: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  // With large text on a small phone, the summary scrolls instead of displacing the list.
  list: { flex: 1, minHeight: '35%' },
  sideBySideList: { paddingTop: spacing.md },
});
