import { StyleSheet } from 'react-native';

import Card from '../../../components/Card.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useSettings } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import AccountSection from '../components/AccountSection.jsx';
import { SettingSegments, SettingSwitch } from '../components/SettingControls.jsx';

const STYLE_LABELS = { rect: 'Rectangle', diagonal: 'Parallelogram' };
const PERIOD_LABELS = { pm3: '±3 months', pm6: '±6 months', thisYear: 'This year' };
const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export default function SettingsScreen({ navigation }) {
  const { config } = useServices();
  const { currency, propertyName } = useSettings();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <Section title="Timeline">
          <Card style={styles.segmentCard}>
            <SettingSegments name="timelineStyle" label="Timeline style" labels={STYLE_LABELS} />
            <SettingSegments name="timelinePeriod" label="Timeline period" labels={PERIOD_LABELS} />
          </Card>
        </Section>
        <Section title="Show on unit cards">
          <RowGroup>
            <SettingSwitch name="indicatorRate" icon="speedometer-outline" title="Occupancy rate" />
            <SettingSwitch name="indicatorOccupied" icon="moon-outline" title="Occupied nights" />
            <SettingSwitch name="indicatorVacant" icon="key-outline" title="Vacant nights" />
          </RowGroup>
        </Section>
        <Section title="Feedback">
          <RowGroup>
            <SettingSwitch name="soundOn" icon="volume-medium-outline" title="Sounds" />
            <SettingSwitch name="vibrationOn" icon="phone-portrait-outline" title="Vibration" />
          </RowGroup>
        </Section>
        <Section title="Theme">
          <Card style={styles.segmentCard}>
            <SettingSegments name="theme" label="Theme" labels={THEME_LABELS} />
          </Card>
        </Section>
        <Section title="Your property">
          <RowGroup>
            <Row
              icon="business-outline"
              title="Name and logo"
              subtitle={propertyName || 'Shown on confirmations'}
              onPress={() => navigation.navigate('Property')}
            />
            <Row
              icon="cash-outline"
              title="Currency"
              value={currency}
              onPress={() => navigation.navigate('Currency')}
            />
          </RowGroup>
        </Section>
        <AccountSection />
        <Section title="About">
          <RowGroup>
            <Row
              icon="shield-checkmark-outline"
              title="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
            <Row icon="information-circle-outline" title="Version" value={config.appVersion} />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segmentCard: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
