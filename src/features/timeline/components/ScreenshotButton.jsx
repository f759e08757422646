import { ActivityIndicator, StyleSheet } from 'react-native';

import MonthImage from './MonthImage.jsx';
import MonthPicker from '../../../components/calendar/MonthPicker.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Sheet from '../../../components/Sheet.jsx';
import { usePremium } from '../../../contexts/PremiumContext.jsx';
import { useTheme } from '../../../contexts/ThemeContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useUnits } from '../../../hooks/useRecords.js';
import { sizes } from '../../../styles/theme.js';
import { useFocusMonth } from '../hooks/useFocusMonth.js';
import { useMonthScreenshot } from '../hooks/useMonthScreenshot.js';

function FocusMonthPicker({ onChange }) {
  return <MonthPicker value={useFocusMonth()} onChange={onChange} />;
}

export default function ScreenshotButton() {
  const { colors } = useTheme();
  const { requirePremium } = usePremium();
  const hasUnits = useUnits().length > 0;
  const sheet = useDisclosure();
  const { captureMonth, imageProps } = useMonthScreenshot();

  function selectMonth(month) {
    sheet.close();
    captureMonth(month);
  }

  if (imageProps) {
    return (
      <>
        <ActivityIndicator
          aria-label="Saving the image"
          color={colors.onPrimary}
          style={styles.spinner}
        />
        <MonthImage key={imageProps.pageNumber} {...imageProps} />
      </>
    );
  }
  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Screenshot"
        color="onPrimary"
        disabled={!hasUnits}
        onPress={() => requirePremium('screenshot', sheet.open)}
      />
      <Sheet isVisible={sheet.isVisible} title="Save a month as an image" onClose={sheet.close}>
        <FocusMonthPicker onChange={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
