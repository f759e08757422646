import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useStyles } from '../../../contexts/ThemeContext.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { showToast } from '../../../utils/toasts.js';
import { listContactLinks } from '../contactLinks.js';

function ActionTile({ icon, label, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <Icon name={icon} size={20} color="onTint" />
      <AppText variant="smallLabel" color="onTint" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

function ContactTiles() {
  const { links } = useServices();
  const [guestPhone, guestEmail] = useWatch({ name: ['guestPhone', 'guestEmail'] });

  function openLink(url) {
    links
      .openUrl(url)
      .catch(() => showToast({ type: 'error', message: 'This device has no app for that.' }));
  }

  return listContactLinks({ guestPhone, guestEmail }).map(({ icon, label, url }) => (
    <ActionTile
      key={label}
      icon={icon}
      label={label}
      aria-label={`${label} guest`}
      onPress={() => openLink(url)}
    />
  ));
}

/** The confirmation shows the stored reservation, so unsaved changes are saved first. */
function ShareTile({ actions }) {
  const { isDirty } = useFormState();
  const dialog = useDisclosure();
  return (
    <>
      <ActionTile
        icon="share-outline"
        label="Share"
        aria-label="Share confirmation"
        onPress={isDirty ? dialog.open : actions.openConfirmation}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title="Save your changes first?"
        message="The confirmation shows the reservation as it is saved."
        confirmLabel="Save and continue"
        confirmVariant="primary"
        onConfirm={actions.saveAndOpenConfirmation}
        onClose={dialog.close}
      />
    </>
  );
}

export default function QuickActions({ actions, onAddPayment }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <ContactTiles />
      <ActionTile
        icon="cash-outline"
        label="Payment"
        aria-label="Add payment"
        onPress={onAddPayment}
      />
      <ShareTile actions={actions} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.tint,
    },
  });
