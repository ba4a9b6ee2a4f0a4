import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';

/** A header action that toggles a search field. `query` is null while the field is hidden. */
export const getSearchAction = (query, setQuery) =>
  query === null
    ? { icon: Search01Icon, label: 'Search', onPress: () => setQuery('') }
    : { icon: Cancel01Icon, label: 'Close search', onPress: () => setQuery(null) };
