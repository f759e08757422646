import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import PropertyLogo from '../../../components/PropertyLogo.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import StatementLine from '../../../components/StatementLine.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';

function FactGrid({ facts, labelColor = 'secondary', style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.grid, style]}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
          <AppText variant="rowTitle">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Shows what the guest will receive. */
export default function ConfirmationPreview({ confirmation, logoDataUri }) {
  const { title, tone, propertyName, statusText, dates, details, sections } = confirmation;
  const { colors, tones } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <RowGroup>
      <View style={styles.summary}>
        <View style={styles.header}>
          {logoDataUri && <PropertyLogo dataUri={logoDataUri} size={52} />}
          <View style={styles.titles}>
            {propertyName !== '' && (
              <AppText variant="label" color="secondary">
                {propertyName}
              </AppText>
            )}
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
          </View>
        </View>
        <AppText variant="caption" color="secondary">
          {statusText}
        </AppText>
        <FactGrid
          facts={dates}
          labelColor={foreground}
          style={[styles.dates, { backgroundColor: colors[background] }]}
        />
        <FactGrid facts={details} />
      </View>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          {section.lines.map((line, index) => (
            <StatementLine key={index} line={line} />
          ))}
          <StatementLine isTotal line={section.totalLine} />
        </View>
      ))}
    </RowGroup>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: { gap: spacing.md, paddingVertical: spacing.lg },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    fact: { flexBasis: '40%', flexGrow: 1 },
    dates: {
      marginHorizontal: -spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    section: { gap: spacing.sm, paddingVertical: spacing.md },
  });
