import IconButton from '../../../components/IconButton.jsx';
import TextBox from '../../../components/TextBox.jsx';
import { MAX_GUEST_NAME_LENGTH } from '../../../domain/limits.js';

const LABEL = 'Search guest or unit';

export default function SearchBox({ query, onChange, onFocus }) {
  return (
    <TextBox
      icon="search-outline"
      aria-label={LABEL}
      placeholder={LABEL}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      maxLength={MAX_GUEST_NAME_LENGTH}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            size={20}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
