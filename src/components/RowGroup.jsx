import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from './Card.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';

/** A card with a divider between its children. */
export default function RowGroup({ children, ...cardProps }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    group: { paddingVertical: 0 },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  });
