import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Field from '../../../components/Field.jsx';
import Icon from '../../../components/Icon.jsx';
import Notice from '../../../components/Notice.jsx';
import PropertyLogo from '../../../components/PropertyLogo.jsx';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useIsConnected } from '../../../hooks/useIsConnected.js';
import { useLogo } from '../../../hooks/useLogo.js';
import { MAX_LOGO_MEGABYTES, useLogoActions } from '../hooks/useLogoActions.js';

const PREVIEW_SIZE = 96;

function LogoPreview({ logo: { status, dataUri } }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  if (status === 'ready') {
    return <PropertyLogo dataUri={dataUri} size={PREVIEW_SIZE} />;
  }
  const icon = status === 'none' ? 'image-outline' : 'cloud-offline-outline';
  return (
    <View style={styles.placeholder}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label="Loading the logo" color={colors.accent} />
      ) : (
        <Icon name={icon} size={32} color="secondary" />
      )}
    </View>
  );
}

export default function LogoField() {
  const styles = useStyles(createStyles);
  const logo = useLogo();
  const isConnected = useIsConnected();
  const { chooseLogo, removeLogo, isUploading, isRemoving, errorMessage } = useLogoActions();
  const removalDialog = useDisclosure();
  const hasLogo = logo.status !== 'none';

  return (
    <>
      <Field label="Logo" errorMessage={errorMessage}>
        <Card style={styles.card}>
          <LogoPreview logo={logo} />
          <View style={styles.controls}>
            <AppText variant="caption" color="secondary">
              {logo.status === 'unavailable'
                ? 'Your logo couldn’t be downloaded to this device.'
                : `A PNG, JPEG, WebP or GIF image of up to ${MAX_LOGO_MEGABYTES} MB.`}
            </AppText>
            <View style={styles.buttons}>
              <Button
                isCompact
                variant="tinted"
                label={hasLogo ? 'Replace' : 'Choose image'}
                isLoading={isUploading}
                disabled={!isConnected || isRemoving}
                onPress={chooseLogo}
              />
              {hasLogo && (
                <Button
                  isCompact
                  variant="outline"
                  label="Remove"
                  isLoading={isRemoving}
                  disabled={!isConnected || isUploading}
                  onPress={removalDialog.open}
                />
              )}
            </View>
          </View>
        </Card>
      </Field>
      {!isConnected && <Notice tone="info" message="Changing the logo needs a connection." />}
      <ConfirmDialog
        isVisible={removalDialog.isVisible}
        title="Remove the logo?"
        message="New confirmations will show only the property’s name."
        confirmLabel="Remove logo"
        onConfirm={removeLogo}
        onClose={removalDialog.close}
      />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    controls: { flex: 1, gap: spacing.md },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    placeholder: {
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.subtle,
    },
  });
