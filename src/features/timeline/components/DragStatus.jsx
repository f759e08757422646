import { StyleSheet, View } from 'react-native';

import GridText from './GridText.jsx';
import Icon from '../../../components/Icon.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { clamp, HEADER_HEIGHT, ROW_HEIGHT } from '../geometry.js';
import { useDragPlan } from '../hooks/useDragPlan.js';
import { describePlan } from '../labels.js';
import { useTimeline } from '../TimelineContext.jsx';

const ICONS = { select: 'add', move: 'move', resize: 'code', swap: 'swap-vertical' };

/** Says what a drop would do, above the target row, where the finger does not cover it. */
export default function DragStatus() {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const { viewport } = useTimeline();
  const { plan, errorMessage } = useDragPlan();
  const rowY = plan.rowIndex * ROW_HEIGHT - viewport.getOffset().y;
  const color = errorMessage ? 'onPrimary' : 'surface';
  return (
    <View style={[styles.container, { top: clamp(rowY, 0, viewport.getSize().height) }]}>
      <View testID="drag-status" style={[styles.pill, errorMessage && styles.errorPill]}>
        <Icon name={errorMessage ? 'ban' : ICONS[plan.type]} size={16} color={color} />
        <GridText variant="label" color={color} numberOfLines={2} style={styles.text}>
          {errorMessage ?? describePlan(plan, formatter)}
        </GridText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      height: HEADER_HEIGHT - spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs + 2,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs + 2,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.card,
      backgroundColor: colors.text,
      boxShadow: shadows.raised,
    },
    errorPill: { backgroundColor: colors.dangerFill },
    text: { flexShrink: 1 },
  });
