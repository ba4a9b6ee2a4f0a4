import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { StackActions } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconDisc } from '../components/common/Icon';
import { Row } from '../components/common/Layout';
import { Logo } from '../components/common/Logo';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { SaveStatus } from '../components/event/SaveStatus';
import { SECTIONS } from '../components/event/sections';
import { useLayout } from '../hooks/useLayout';
import { OUTLINE, radius, space, themedStyles, TOUCH_TARGET } from '../theme';
import { routeNamed, TABS } from './routes';

// Each visit is a step for Back to retrace, up to this many.
const LONGEST_TRAIL = 20;

const RailItem = ({ label, icon, color, current, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      <IconDisc icon={icon} color={color} size={30} />
      <Text variant="strong" tone={current ? 'green' : 'ink'} grow>
        {label}
      </Text>
    </Touchable>
  );
};

/** A screen belongs to the rail entry whose path is the longest start of its own. */
function entryFor(screen, names) {
  const { path } = routeNamed(screen);
  const above = names.map(routeNamed).filter((entry) => entry && path.startsWith(entry.path));
  return above.sort((first, second) => second.path.length - first.path.length)[0]?.name;
}

export const SideRail = memo(function SideRail({ navigation, routeName, eventId }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = {
    width: useLayout().railWidth,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const inEvent = routeNamed(routeName).path.includes(':eventId');
  const current = entryFor(
    routeName,
    inEvent ? Object.keys(SECTIONS) : TABS.map(({ name }) => name),
  );

  const openTab = (screen) => navigation.dispatch(StackActions.popTo('Home', { screen }));
  const openSection = (screen) => {
    if (screen === routeName) return;
    // A form is replaced rather than covered, which triggers its unsaved-changes guard.
    const keepsCurrent = routeName in SECTIONS && navigation.getRootState().index < LONGEST_TRAIL;
    navigation.dispatch(StackActions[keepsCurrent ? 'push' : 'replace'](screen, { eventId }));
  };

  return (
    <View role="navigation" style={[styles.rail, frame]}>
      <ScrollView contentContainerStyle={styles.items}>
        <Row gap="md" style={styles.brand}>
          <Logo height={38} />
          <Text variant="figure">Windrose</Text>
        </Row>
        {inEvent && (
          <Touchable onPress={() => openTab('Events')} style={styles.item}>
            <Icon icon={ArrowLeft01Icon} tone="muted" size={20} />
            <Text variant="label" tone="muted">
              All events
            </Text>
          </Touchable>
        )}
        {inEvent
          ? Object.entries(SECTIONS).map(([name, section]) => (
              <RailItem
                key={name}
                {...section}
                current={name === current}
                onPress={() => openSection(name)}
              />
            ))
          : TABS.map(({ name, title, tab }) => (
              <RailItem
                key={name}
                label={title}
                {...tab}
                current={name === current}
                onPress={() => openTab(name)}
              />
            ))}
      </ScrollView>
      <SaveStatus style={styles.status} />
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  rail: {
    backgroundColor: theme.ground,
    borderRightWidth: OUTLINE,
    borderRightColor: theme.outline,
  },
  items: { padding: space.md, gap: 2 },
  brand: { padding: space.sm, marginBottom: space.xs },
  item: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.control,
  },
  current: { backgroundColor: theme.greenWash },
  status: { paddingHorizontal: 20, paddingVertical: space.md },
}));
