import Screen from '../../../components/Screen.jsx';

export default function RevenueScreen() {
  return <Screen title="Revenue" />;
}
