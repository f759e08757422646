import { StyleSheet } from 'react-native';

import Button from './Button.jsx';
import Notice from './Notice.jsx';

/** Heads a form that shows the values of `rejection`, with the server's message. */
export default function RejectionNotice({ rejection, onDiscard }) {
  return (
    <Notice tone="warning" message={`This change wasn’t saved. ${rejection.error.message}`}>
      <Button
        isCompact
        variant="outline"
        label="Discard this change"
        onPress={onDiscard}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
