import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import { MenuContext } from '../contexts/MenuContext.js';
import { useStyles } from '../contexts/ThemeContext.jsx';

function NavigationButton({ hasCloseButton }) {
  const navigation = useNavigation();
  const openMenu = use(MenuContext);
  if (openMenu) {
    return <IconButton icon="menu" label="Menu" color="onPrimary" onPress={openMenu} />;
  }
  return (
    <IconButton
      icon={hasCloseButton ? 'close' : 'arrow-back'}
      label={hasCloseButton ? 'Close' : 'Back'}
      color="onPrimary"
      onPress={() => navigation.goBack()}
    />
  );
}

export default function ScreenHeader({ title, titleControl, actions, hasCloseButton }) {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.toolbar}>
        <NavigationButton hasCloseButton={hasCloseButton} />
        <View style={styles.titleArea}>
          {titleControl ?? (
            <AppText
              role="heading"
              variant="title"
              color="onPrimary"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    header: { backgroundColor: colors.header },
    toolbar: {
      height: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs + 2,
    },
    titleArea: { flex: 1, paddingHorizontal: spacing.xs },
    title: { textAlign: 'center' },
    actions: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  });
