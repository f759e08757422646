import ScreenshotButton from './ScreenshotButton.jsx';
import IconButton from '../../../components/IconButton.jsx';
import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useTimeline } from '../TimelineContext.jsx';

export default function ToolbarActions({ onFindFreeUnit }) {
  const { viewport } = useTimeline();
  const today = useToday();
  return (
    <>
      <IconButton
        icon="search-outline"
        label="Find a free unit"
        color="onPrimary"
        onPress={onFindFreeUnit}
      />
      <IconButton
        icon="today-outline"
        label="Today"
        color="onPrimary"
        onPress={() => viewport.showToday(today)}
      />
      <ScreenshotButton />
    </>
  );
}
