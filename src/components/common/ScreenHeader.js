import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { OUTLINE, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Button, IconButton } from './Button';
import { Row, Stack, useContentWidth, useIsNarrow } from './Layout';
import { Heading, Text } from './Text';

const iconButtons = (actions) =>
  actions.map((action) => <IconButton key={action.label} {...action} />);

/** A pushed screen on a phone: the title centred over a short rule, or over the round clock. */
export const CentredHeader = ({ title, clock, actions, onBack }) => {
  const styles = useStyles();
  const side = { width: TOUCH_TARGET * Math.max(1, actions.length) };
  return (
    <Row gap="none" style={styles.centred}>
      <View style={!useIsNarrow() && { width: Math.min(side.width, TOUCH_TARGET * 2.5) }}>
        <IconButton icon={ArrowLeft01Icon} label="Back" onPress={onBack} />
      </View>
      <View style={styles.middle}>
        <Heading level={1} variant="title" align="center" numberOfLines={2}>
          {title}
        </Heading>
        {clock ?? <View style={styles.rule} />}
      </View>
      <Row gap="none" style={side}>
        {iconButtons(actions)}
      </Row>
    </Row>
  );
};

/** A tab on a phone, and every screen beside the rail. Actions get their words where there is room. */
export const LargeHeader = ({ title, caption, subtitle, mark, actions, status, clock, onBack }) => {
  const styles = useStyles();
  const worded = useContentWidth() / useTextScale() >= 620 + actions.length * 110;
  return (
    <Row gap="md" wrap style={styles.large}>
      <Row gap="md" style={styles.titles}>
        {onBack && (
          <IconButton icon={ArrowLeft01Icon} label="Back" onPress={onBack} style={styles.back} />
        )}
        {mark}
        <Stack gap="none" grow>
          {caption ? (
            <Text variant="label" tone="muted" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          <Heading level={1} variant={subtitle ? 'figure' : 'display'}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Row wrap style={styles.tools}>
        {worded
          ? actions.map((action) => (
              <Button key={action.label} variant="outline" small {...action} />
            ))
          : iconButtons(actions)}
        {status}
        {clock}
      </Row>
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  centred: { minHeight: 60, marginHorizontal: -10 },
  middle: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  rule: { width: 56, height: OUTLINE, backgroundColor: theme.outline },
  large: { minHeight: 76, paddingVertical: space.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  tools: { maxWidth: '100%' },
  back: { backgroundColor: theme.fill },
}));
