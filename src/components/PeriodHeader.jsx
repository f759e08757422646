import { StyleSheet, View } from 'react-native';

import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import LiveText from './LiveText.jsx';
import Touchable from './Touchable.jsx';
import { sizes, spacing } from '../styles/theme.js';

/**
 * A title between previous and next buttons, which call `onStep(-1)` and `onStep(1)`.
 * `periodName` is "day", "month" or "year".
 */
export default function PeriodHeader({ title, periodName, onStep, onTitlePress }) {
  const TitleContainer = onTitlePress ? Touchable : View;
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <TitleContainer onPress={onTitlePress} style={styles.titleContainer}>
        <LiveText variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </LiveText>
        {onTitlePress && <Icon name="chevron-down" size={16} color="secondary" />}
      </TitleContainer>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${periodName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titleContainer: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
