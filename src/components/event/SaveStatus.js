import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useSaving } from '../../store/saving';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const STATUSES = {
  saved: { icon: CheckmarkCircle02Icon, tone: 'green', text: 'Saved on this device' },
  saving: { icon: Clock01Icon, tone: 'muted', text: 'Saving…' },
  failed: { icon: Alert02Icon, tone: 'negative', text: 'Can’t save' },
};

export const SaveStatus = ({ style }) => {
  const { icon, tone, text } = STATUSES[useSaving(({ status }) => status)];
  return (
    <Row style={style}>
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="caption" tone="muted" grow>
        {text}
      </Text>
    </Row>
  );
};
