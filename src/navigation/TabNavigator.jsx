import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import SideMenu from './SideMenu.jsx';
import TabBar from './TabBar.jsx';
import { MenuContext } from '../contexts/MenuContext.js';
import AvailabilitySheet from '../features/availability/components/AvailabilitySheet.jsx';
import AllReservationsScreen from '../features/lists/screens/AllReservationsScreen.jsx';
import OccupancyScreen from '../features/occupancy/screens/OccupancyScreen.jsx';
import RevenueScreen from '../features/revenue/screens/RevenueScreen.jsx';
import TimelineScreen from '../features/timeline/screens/TimelineScreen.jsx';
import { useDisclosure } from '../hooks/useDisclosure.js';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export default function TabNavigator() {
  const menu = useDisclosure();
  const availabilitySheet = useDisclosure();
  return (
    <MenuContext value={menu.open}>
      <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tab.Screen name="Timeline">
          {(screenProps) => (
            <TimelineScreen {...screenProps} onFindFreeUnit={availabilitySheet.open} />
          )}
        </Tab.Screen>
        <Tab.Screen name="Reservations" component={AllReservationsScreen} />
        <Tab.Screen name="Revenue" component={RevenueScreen} />
        <Tab.Screen name="Occupancy" component={OccupancyScreen} />
      </Tab.Navigator>
      <SideMenu isVisible={menu.isVisible} onClose={menu.close} />
      <AvailabilitySheet
        isVisible={availabilitySheet.isVisible}
        onClose={availabilitySheet.close}
      />
    </MenuContext>
  );
}
