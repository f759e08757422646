import { useNavigation } from '@react-navigation/native';
import { createContext, use, useRef } from 'react';

import { useDeviceState } from './DeviceStateContext.jsx';
import { useServices } from './ServicesContext.jsx';

const GatedActionContext = createContext(null);

/** Holds the action that waits while the Upgrade screen is open. */
export function PremiumProvider({ children }) {
  const gatedActionRef = useRef(null);
  return <GatedActionContext value={gatedActionRef}>{children}</GatedActionContext>;
}

export function usePremium() {
  const navigation = useNavigation();
  const { config } = useServices();
  const gatedActionRef = use(GatedActionContext);
  const [entitlement, setEntitlement] = useDeviceState('entitlement');
  const isPremium = config.isPremiumIncluded || entitlement.premium;

  /**
   * Runs `action` now with premium. Otherwise opens Upgrade, which runs it after a purchase.
   * @param {'units' | 'export' | 'screenshot'} feature
   */
  function requirePremium(feature, action) {
    if (isPremium) {
      action();
    } else {
      gatedActionRef.current = action;
      navigation.navigate('Upgrade', { feature });
    }
  }

  return {
    isPremium,
    requirePremium,
    runGatedAction: () => gatedActionRef.current(),
    grantPremium: (productId) =>
      setEntitlement({ premium: true, productId, verifiedAt: new Date().toISOString() }),
  };
}
