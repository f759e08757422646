import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import OptionRow from '../../../components/OptionRow.jsx';
import Screen from '../../../components/Screen.jsx';
import TextBox from '../../../components/TextBox.jsx';
import VirtualList from '../../../components/VirtualList.jsx';
import { normalizeSearchText } from '../../../domain/text.js';
import { useContentStyle } from '../../../hooks/useLayout.js';
import { spacing } from '../../../styles/theme.js';
import { CURRENCY_NAMES } from '../currencyNames.js';
import { useSetting } from '../hooks/useSetting.js';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP'];

/** Returns the codes that match `searchText`, with `selectedCode` and the common ones first. */
function searchCurrencyCodes(searchText, selectedCode) {
  const query = normalizeSearchText(searchText.trim());
  const codes = new Set([selectedCode, ...COMMON_CURRENCY_CODES, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes].filter((code) =>
    normalizeSearchText(`${code} ${CURRENCY_NAMES[code] ?? ''}`).includes(query),
  );
}

export default function CurrencyScreen({ navigation }) {
  const contentStyle = useContentStyle();
  const [currency, setCurrency] = useSetting('currency');
  const [searchText, setSearchText] = useState('');
  const codes = searchCurrencyCodes(searchText, currency);

  function selectCurrency(code) {
    setCurrency(code);
    navigation.goBack();
  }

  return (
    <Screen title="Currency">
      <View style={[contentStyle, styles.searchArea]}>
        <TextBox
          icon="search"
          aria-label="Search currencies"
          placeholder="Search currencies"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
        <AppText variant="caption" color="secondary">
          This changes the symbol only. Amounts aren’t converted.
        </AppText>
      </View>
      {codes.length === 0 ? (
        <EmptyState
          icon="search"
          title="No currency found"
          message="Try its three-letter code, such as CHF."
        />
      ) : (
        <VirtualList
          data={codes}
          keyExtractor={(code) => code}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          renderItem={({ item: code }) => (
            <OptionRow
              title={CURRENCY_NAMES[code] ?? code}
              subtitle={code}
              isSelected={code === currency}
              onPress={() => selectCurrency(code)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchArea: { gap: spacing.sm, paddingBottom: 0 },
});
