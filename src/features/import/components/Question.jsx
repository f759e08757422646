import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import OptionRow from '../../../components/OptionRow.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { spacing } from '../../../styles/theme.js';

/** Radio buttons for `options`, an array of `{ value, title, subtitle? }`, above `children`. */
export default function Question({ title, options, value, onChange, children }) {
  return (
    <View style={styles.question}>
      <AppText variant="rowTitle">{title}</AppText>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <OptionRow
              key={option.title}
              title={option.title}
              subtitle={option.subtitle}
              isSelected={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'accent' : 'secondary'}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </RowGroup>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
});
