import { StyleSheet } from 'react-native';

import Button from '../../../components/Button.jsx';
import LiveText from '../../../components/LiveText.jsx';

/** The main button of a step. A `blockingMessage` disables it and says why. */
export default function StepFooter({ blockingMessage, ...buttonProps }) {
  return (
    <>
      {Boolean(blockingMessage) && (
        <LiveText variant="caption" color="secondary" style={styles.message}>
          {blockingMessage}
        </LiveText>
      )}
      <Button disabled={Boolean(blockingMessage)} {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
