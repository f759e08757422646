import SegmentedControl from '../../../components/SegmentedControl.jsx';
import SwitchRow from '../../../components/SwitchRow.jsx';
import { useSetting } from '../hooks/useSetting.js';

/** A switch for the boolean setting `name`. */
export function SettingSwitch({ name, ...rowProps }) {
  const [value, setValue] = useSetting(name);
  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
}

/** Segments for the setting `name`; `labels` maps each of its values to a label. */
export function SettingSegments({ name, label, labels }) {
  const [value, setValue] = useSetting(name);
  const options = Object.keys(labels).map((key) => ({ value: key, label: labels[key] }));
  return <SegmentedControl label={label} options={options} value={value} onChange={setValue} />;
}
