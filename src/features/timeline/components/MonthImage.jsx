import { PixelRatio, StyleSheet, View } from 'react-native';

import DayHeaders from './DayHeaders.jsx';
import GridLines from './GridLines.jsx';
import GridText from './GridText.jsx';
import HeaderRow from './HeaderRow.jsx';
import MonthImageRow from './MonthImageRow.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { getMonthRange } from '../../../domain/dates.js';
import { useSettings } from '../../../hooks/useRecords.js';
import {
  getMonthImageLayout,
  IMAGE_TITLE_HEIGHT,
  IMAGE_UNIT_COLUMN_WIDTH,
} from '../monthImageLayout.js';

function ImageTitle({ month, pageNumber, pageCount }) {
  const styles = useStyles(createStyles);
  const { formatDate, formatMonth } = useFormatter();
  const details = [
    useSettings().propertyName || 'Stayline',
    `As of ${formatDate(useToday())}`,
    pageCount > 1 && `Page ${pageNumber} of ${pageCount}`,
  ];
  return (
    <View style={styles.title}>
      <GridText variant="display" color="onPrimary">
        {formatMonth(month)}
      </GridText>
      <GridText variant="option" color="onPrimary">
        {details.filter(Boolean).join(' · ')}
      </GridText>
    </View>
  );
}

/**
 * A whole month for `units`, laid out off screen. Android captures a view at its size in device
 * pixels, so the content is scaled down until that size equals the size of the image.
 */
export default function MonthImage({ ref, onLayout, units, ...titleProps }) {
  const styles = useStyles(createStyles);
  const { month } = titleProps;
  const range = getMonthRange(month);
  const { size, pixelSize } = getMonthImageLayout(month, units.length);
  const scale = pixelSize.width / PixelRatio.get() / size.width;

  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={ref}
        testID="month-image"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.image, { width: size.width * scale, height: size.height * scale }]}
      >
        <View style={[size, { transformOrigin: 'top left', transform: [{ scale }] }]}>
          <ImageTitle {...titleProps} />
          <HeaderRow unitCount={units.length} columnWidth={IMAGE_UNIT_COLUMN_WIDTH}>
            <DayHeaders range={range} mountedRange={range} />
          </HeaderRow>
          <View>
            <View style={styles.gridLines}>
              <GridLines
                range={range}
                mountedRange={range}
                mountedRows={{ firstIndex: 0, lastIndex: units.length - 1 }}
                unitCount={units.length}
              />
            </View>
            {units.map((unit) => (
              <MonthImageRow key={unit.id} unit={unit} month={month} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    offScreen: { position: 'absolute', top: -10_000, left: -10_000, pointerEvents: 'none' },
    image: { backgroundColor: colors.surface },
    title: {
      height: IMAGE_TITLE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.xl,
      backgroundColor: colors.primary,
    },
    gridLines: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: IMAGE_UNIT_COLUMN_WIDTH,
      overflow: 'hidden',
    },
  });
