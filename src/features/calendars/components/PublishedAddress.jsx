import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { spacing } from '../../../styles/theme.js';

export default function PublishedAddress({ url }) {
  const { clipboard, fileSharing } = useServices();
  // The button confirms the copy, because a toast would appear behind the sheet.
  const [isCopied, setIsCopied] = useState(false);

  async function copyUrl() {
    await clipboard.copyText(url);
    setIsCopied(true);
  }

  return (
    <Card style={styles.card}>
      <AppText selectable variant="caption" color="secondary">
        {url}
      </AppText>
      <View style={styles.buttons}>
        <Button
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? 'Copied' : 'Copy'}
          onPress={copyUrl}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label="Send"
          variant="outline"
          onPress={() => fileSharing.shareText(url)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
