import { StyleSheet, View } from 'react-native';

import Card from './Card.jsx';
import Skeleton from './Skeleton.jsx';
import { useStyles } from '../contexts/ThemeContext.jsx';
import { useContentStyle } from '../hooks/useLayout.js';

const TITLE_WIDTHS = ['45%', '60%', '35%', '55%', '40%', '50%'];

export default function ListSkeleton() {
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle();
  return (
    <Skeleton style={[contentStyle, styles.list]}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.list}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.subtitleLine]} />
        </Card>
      ))}
    </Skeleton>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    line: { height: 14, borderRadius: radii.pill, backgroundColor: colors.border },
    subtitleLine: { width: '75%', height: 10 },
  });
