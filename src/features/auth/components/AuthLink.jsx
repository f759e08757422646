import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { sizes, spacing } from '../../../styles/theme.js';

/** A text button, optionally introduced by `prompt`, as in "New here? Create an account". */
export default function AuthLink({ prompt, label, alignSelf = 'center', ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.link, { alignSelf }]} {...touchableProps}>
      {prompt && <AppText color="secondary">{prompt}</AppText>}
      <AppText variant="rowTitle" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
