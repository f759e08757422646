import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.jsx';
import { getRangeKind, shiftRange } from '../../../domain/dateRanges.js';

/** Centres `children` between buttons for the previous and next range; all dates have neither. */
export default function RangeStepper({ range, onChange, children }) {
  return (
    <View style={styles.stepper}>
      {range && (
        <IconButton
          icon="chevron-back"
          size={20}
          label={`Previous ${getRangeKind(range)}`}
          onPress={() => onChange(shiftRange(range, -1))}
        />
      )}
      <View style={styles.content}>{children}</View>
      {range && (
        <IconButton
          icon="chevron-forward"
          size={20}
          label={`Next ${getRangeKind(range)}`}
          onPress={() => onChange(shiftRange(range, 1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, alignItems: 'center' },
});
