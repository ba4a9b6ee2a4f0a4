import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  info: { icon: InformationCircleIcon, mark: 'muted', words: 'ink' },
  done: { icon: CheckmarkCircle02Icon, mark: 'green', words: 'ink' },
  good: { icon: CheckmarkCircle02Icon, mark: 'green', words: 'green' },
  warning: { icon: Alert02Icon, mark: 'black', words: 'black' },
  error: { icon: Alert02Icon, mark: 'negative', words: 'negative' },
};

/** A `title`, a `text` or both, with an optional `action` (`{ label, run }`). */
export const Notice = ({ tone = 'info', title, text, action, onDismiss }) => {
  const styles = useStyles();
  const basis = { flexBasis: 190 * useTextScale() };
  const { icon, mark, words } = LOOKS[tone];
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, styles[tone]]}>
      <Row gap="md" style={[styles.message, basis]}>
        <Icon icon={icon} tone={mark} />
        <Stack gap="none" grow>
          {title ? (
            <Text variant="strong" tone={words}>
              {title}
            </Text>
          ) : null}
          {text ? <Text tone={words}>{text}</Text> : null}
        </Stack>
      </Row>
      {action ? (
        <Touchable onPress={action.run} style={styles.action}>
          <Text variant="stamp" tone={words}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
      {onDismiss && (
        <IconButton
          icon={Cancel01Icon}
          size={20}
          tone={words}
          label="Dismiss"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: theme.fill,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md, paddingRight: space.md },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    justifyContent: 'center',
  },
  good: { backgroundColor: theme.greenWash },
  warning: { backgroundColor: theme.warning },
  error: { backgroundColor: theme.negativeWash },
}));
