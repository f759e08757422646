import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Row from '../../../components/Row.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { describeUnitOffer } from '../../../domain/units.js';
import { sizes, spacing } from '../../../styles/theme.js';

/** `onMoveUp` and `onMoveDown` are absent at the ends of the list. */
export default function UnitListItem({ unit, isReordering, onPress, onMoveUp, onMoveDown }) {
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Row
          aria-label={`Edit ${unit.name}`}
          leading={<UnitSwatch color={unit.color} />}
          title={unit.name}
          subtitle={describeUnitOffer(unit, formatter)}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {isReordering && (
        <>
          <IconButton
            icon="arrow-up"
            size={20}
            color="accent"
            label={`Move ${unit.name} up`}
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconButton
            icon="arrow-down"
            size={20}
            color="accent"
            label={`Move ${unit.name} down`}
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
        </>
      )}
      <Sortable.Handle>
        <View testID="unit-handle" style={styles.handle}>
          <Icon name="reorder-two" size={24} color="secondary" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  details: { flex: 1 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
