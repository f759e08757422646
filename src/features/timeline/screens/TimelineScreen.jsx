import Screen from '../../../components/Screen.jsx';

export default function TimelineScreen() {
  return <Screen title="Timeline" />;
}
