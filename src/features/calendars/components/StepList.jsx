import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';

export default function StepList({ steps }) {
  const styles = useStyles(createStyles);
  return (
    <Card role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="onTint" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    step: { flexDirection: 'row', gap: spacing.md },
    number: {
      width: spacing.xl,
      height: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    text: { flex: 1 },
  });
