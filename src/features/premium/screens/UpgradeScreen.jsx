import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Logo from '../../../components/Logo.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { usePremium } from '../../../contexts/PremiumContext.jsx';
import { FREE_TIER_UNIT_COUNT } from '../../../domain/units.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/theme.js';
import { showToast } from '../../../utils/toasts.js';
import PurchaseControls from '../components/PurchaseControls.jsx';

const FEATURES = {
  units: {
    headline: 'Room for every unit',
    icon: 'home-outline',
    title: `More than ${FREE_TIER_UNIT_COUNT} units`,
    subtitle: 'Your whole property on one timeline',
  },
  export: {
    headline: 'Your records, in Excel',
    icon: 'document-text-outline',
    title: 'Export to Excel',
    subtitle: 'Ready for your accountant',
  },
  screenshot: {
    headline: 'A whole month in one picture',
    icon: 'camera-outline',
    title: 'Month screenshots',
    subtitle: 'Share a month as one picture',
  },
};

export default function UpgradeScreen({ navigation, route }) {
  const gatedFeature = route.params?.feature;
  const { isPremium, grantPremium, runGatedAction } = usePremium();
  const { isPhoneLandscape } = useLayout();

  function handlePurchase(productId) {
    grantPremium(productId);
    if (gatedFeature && navigation.isFocused()) {
      showToast({ type: 'success', message: 'Premium is unlocked. Thank you!' });
      navigation.goBack();
      runGatedAction();
    }
  }

  return (
    <Screen title="Upgrade" hasCloseButton>
      <ScrollContent
        footer={
          isPremium ? (
            <Button label="Done" onPress={() => navigation.goBack()} />
          ) : (
            <PurchaseControls onPurchased={handlePurchase} />
          )
        }
      >
        <View style={styles.introduction}>
          {!isPhoneLandscape && <Logo size={72} />}
          <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
            {isPremium ? 'You have Premium' : FEATURES[gatedFeature ?? 'units'].headline}
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {isPremium
              ? 'Everything is unlocked, for good.'
              : `The free plan holds ${FREE_TIER_UNIT_COUNT} units.\nUnlock Premium once and keep it.`}
          </AppText>
        </View>
        <RowGroup>
          {Object.values(FEATURES).map(({ icon, title, subtitle }) => (
            <Row
              key={title}
              icon={icon}
              title={title}
              subtitle={subtitle}
              trailing={isPremium && <Icon name="checkmark-circle" color="accent" />}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { textAlign: 'center' },
});
