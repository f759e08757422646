import { StyleSheet, View } from 'react-native';

import ScreenFooter from '../../../components/ScreenFooter.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { useContentStyle } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/theme.js';

/** The layout of a step that lists rows of the file: `children` scroll above the items. */
export default function StepList({ items, renderItem, footer, children, ...listProps }) {
  const contentStyle = useContentStyle();
  return (
    <>
      <VirtualList
        data={items}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        {...listProps}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  item: { paddingTop: spacing.sm },
});
