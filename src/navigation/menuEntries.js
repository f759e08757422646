/** An entry opens a `tab` or a stack `route`. `premiumFeature` names the gate in front of it. */
export const MENU_ENTRIES = [
  { label: 'Timeline', icon: 'calendar-outline', tab: 'Timeline' },
  { label: 'Arrivals and departures', icon: 'sunny-outline', route: 'Arrivals' },
  { label: 'Revenue chart', icon: 'pie-chart-outline', tab: 'Revenue' },
  { label: 'All reservations', icon: 'list-outline', tab: 'Reservations' },
  { label: 'Occupancy', icon: 'bed-outline', tab: 'Occupancy' },
  { label: 'Units', icon: 'home-outline', route: 'Units' },
  { label: 'Calendar sync', icon: 'sync-outline', route: 'CalendarSync' },
  { label: 'Import', icon: 'download-outline', route: 'Import' },
  { label: 'Export', icon: 'share-outline', route: 'Export', premiumFeature: 'export' },
  { label: 'Recently deleted', icon: 'trash-outline', route: 'RecentlyDeleted' },
  { label: 'Settings', icon: 'settings-outline', route: 'Settings' },
  { label: 'Upgrade', icon: 'star-outline', route: 'Upgrade' },
];

/** Phone landscape has no tab bar, so the menu also takes over its centre button. */
export const LANDSCAPE_MENU_ENTRIES = [
  { label: 'New reservation', icon: 'add-circle-outline', route: 'ReservationEdit' },
  ...MENU_ENTRIES,
];
