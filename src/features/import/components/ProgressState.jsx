import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Icon from '../../../components/Icon.jsx';
import RatioBar from '../../../components/RatioBar.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';

function StageIcon({ isDone, isActive }) {
  const { colors } = useTheme();
  if (isActive) {
    return <ActivityIndicator aria-hidden color={colors.accent} />;
  }
  return isDone ? (
    <Icon name="checkmark-circle" color="accent" />
  ) : (
    <Icon name="ellipse-outline" color="controlTrack" />
  );
}

/** A checklist of `stages`, of which the first is an upload that is `uploadRatio` complete. */
export default function ProgressState({ title, message, stages, stageIndex, uploadRatio }) {
  const styles = useStyles(createStyles);
  const percent = Math.round((100 * Math.max(stageIndex, uploadRatio)) / stages.length);
  return (
    <EmptyState icon="cloud-upload-outline" title={title} message={message}>
      <Card style={styles.card}>
        <View
          accessible
          role="progressbar"
          aria-label={stages[stageIndex]}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.bar}
        >
          <RatioBar ratio={percent / 100} />
        </View>
        {stages.map((stage, index) => (
          <View key={stage} style={styles.stage}>
            <View style={styles.stageIcon}>
              <StageIcon isDone={index < stageIndex} isActive={index === stageIndex} />
            </View>
            <AppText color={index === stageIndex ? 'text' : 'secondary'} style={styles.stageLabel}>
              {stage}
            </AppText>
          </View>
        ))}
      </Card>
    </EmptyState>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { width: 272, gap: spacing.md },
    bar: { marginBottom: spacing.xs },
    stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stageIcon: { width: 24, alignItems: 'center' },
    stageLabel: { flex: 1 },
  });
