import IconButton from './IconButton.jsx';

/** The header button that shows or hides a filter. `filter` is from `useFilterVisibility`. */
export default function FilterButton({ filter }) {
  return (
    <IconButton
      icon={filter.isVisible ? 'options' : 'options-outline'}
      label={filter.isVisible ? 'Hide date filter' : 'Show date filter'}
      color="onPrimary"
      onPress={filter.toggleVisibility}
    />
  );
}
