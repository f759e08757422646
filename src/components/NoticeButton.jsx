import { StyleSheet } from 'react-native';

import Button from './Button.jsx';

/** The action inside a `Notice`. */
export default function NoticeButton(buttonProps) {
  return <Button isCompact variant="outline" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
