import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';

/** The main button of a step. A `blockingMessage` disables it and says why. */
export default function StepFooter({ blockingMessage, ...buttonProps }) {
  return (
    <>
      {Boolean(blockingMessage) && (
        <AppText aria-live="polite" variant="caption" color="secondary" style={styles.message}>
          {blockingMessage}
        </AppText>
      )}
      <Button disabled={Boolean(blockingMessage)} {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
