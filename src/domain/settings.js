/** Apply until the first sync delivers the owner's record; equal to the server's defaults. */
export const SETTINGS_DEFAULTS = {
  timelineStyle: 'rect',
  timelinePeriod: 'pm3',
  soundOn: true,
  vibrationOn: true,
  indicatorRate: true,
  indicatorOccupied: false,
  indicatorVacant: true,
  theme: 'system',
  filtersVisible: {},
  currency: 'USD',
  propertyName: '',
  logoId: null,
};
