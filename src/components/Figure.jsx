import { View } from 'react-native';

import AppText from './AppText.jsx';

/** A formatted `value` above its `label`. Screen readers read both as one element. */
export default function Figure({ label, value, variant = 'figure', color, style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}
