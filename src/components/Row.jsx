import { StyleSheet, View } from 'react-native';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';
import { spacing } from '../styles/theme.js';

/**
 * A row of a `RowGroup`. With `onPress` it is a button, and `trailing` defaults to a chevron.
 * A long `value` is truncated, and a long `figure` moves below the title.
 */
export default function Row({
  title,
  subtitle,
  value,
  figure,
  icon,
  tone,
  onPress,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="secondary" />,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="option" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(figure) && <AppText variant="amount">{figure}</AppText>}
      </View>
      {Boolean(value) && (
        <AppText color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexBasis: '55%', flexGrow: 1, paddingVertical: 2 },
  value: { maxWidth: '45%' },
});
