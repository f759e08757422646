import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button with pressed and disabled feedback. */
export default function Touchable({
  style,
  disabled,
  disabledStyle = styles.disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
