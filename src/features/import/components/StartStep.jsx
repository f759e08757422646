import { StyleSheet, View } from 'react-native';

import ImportIllustration from './ImportIllustration.jsx';
import RecentImports from './RecentImports.jsx';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { useIsConnected } from '../../../hooks/useIsConnected.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/theme.js';

const FILE_KINDS = [
  {
    icon: 'grid-outline',
    title: 'Your own spreadsheet',
    subtitle: 'One row for each stay, with its dates',
  },
  {
    icon: 'globe-outline',
    title: 'Airbnb, Booking.com or Vrbo',
    subtitle: 'The reservations list that you download there, or Airbnb’s earnings report',
  },
  { icon: 'share-outline', title: 'A Stayline export', subtitle: 'From this or another account' },
];

export default function StartStep({ onChooseFile }) {
  const isConnected = useIsConnected();
  const { isPhoneLandscape } = useLayout();

  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Import needs a connection"
        message="You can choose a file as soon as you’re back online."
      />
    );
  }
  return (
    <ScrollContent
      footer={<Button icon="folder-open-outline" label="Choose a file" onPress={onChooseFile} />}
    >
      <View style={styles.introduction}>
        {!isPhoneLandscape && <ImportIllustration />}
        <AppText role="heading" aria-level={2} variant="heading" style={styles.centeredText}>
          Bring your bookings along
        </AppText>
        <AppText color="secondary" style={styles.centeredText}>
          You check everything before it’s added, and you can undo it afterwards.
        </AppText>
      </View>
      <RecentImports />
      <Section title="What you can import">
        <RowGroup>
          {FILE_KINDS.map((fileKind) => (
            <Row key={fileKind.title} {...fileKind} />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondary">
          Excel, ODS or CSV, up to 10 MB and 50,000 rows.
        </AppText>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  centeredText: { maxWidth: 340, textAlign: 'center' },
});
