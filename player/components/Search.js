import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { Icon } from './marks.js';

export const Search = ({ label, value, onChange }) => (
  <label className="search">
    <Icon icon={Search01Icon} />
    <input
      type="search"
      aria-label={label}
      placeholder={label}
      autoComplete="off"
      value={value}
      onInput={({ target }) => onChange(target.value)}
    />
  </label>
);
