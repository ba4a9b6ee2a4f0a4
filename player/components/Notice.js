import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import WifiDisconnected02Icon from '@hugeicons/core-free-icons/WifiDisconnected02Icon';
import { formatInstant } from '../../src/domain/dates.js';
import { following } from '../following.js';
import { useStore } from '../hooks.js';
import { Icon } from './marks.js';

const ICONS = {
  info: InformationCircleIcon,
  good: CheckmarkCircle02Icon,
  warning: Alert02Icon,
  error: Alert02Icon,
};

export const Notice = ({ tone = 'info', icon = ICONS[tone], title, text }) => (
  <div className={`notice ${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
    <Icon icon={icon} />
    <p>
      {title && <b>{title}</b>}
      {text}
    </p>
  </div>
);

export const ConnectionNotice = () => {
  const { listening, online, updatedAt } = useStore(following);
  if (listening && online) return null;
  const text = `Last updated ${formatInstant(updatedAt, 'h:mm a')}. Trying again…`;
  return <Notice tone="warning" icon={WifiDisconnected02Icon} title="No connection" text={text} />;
};
