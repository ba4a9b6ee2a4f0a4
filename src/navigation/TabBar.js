import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useLayout } from '../hooks/useLayout';
import { OUTLINE, space, themedStyles } from '../theme';
import { TABS } from './routes';

export const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  if (useLayout().wide) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, tab }, index) => {
        const tone = index === state.index ? 'green' : 'ink';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={tab.icon} tone={tone} size={24} weight={tone === 'green' ? 2.25 : 1.75} />
            <Text variant="label" tone={tone} allowFontScaling={false} style={styles.label}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.ground,
    borderTopWidth: OUTLINE,
    borderTopColor: theme.outline,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  // As in the system's own tab bars, labels keep their size so that all four fit.
  label: { fontSize: 14, lineHeight: 19 },
}));
