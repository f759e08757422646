import { StyleSheet } from 'react-native';

import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';
import { sizes } from '../styles/theme.js';

/** In the header, pass `color="onPrimary"`. */
export default function IconButton({ icon, label, color, size = 24, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
