import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconDisc } from './Icon';
import { Stack } from './Layout';
import { Logo } from './Logo';
import { Heading, Text } from './Text';

/** Says why there is nothing here. Its children are the buttons that mend that. */
export const EmptyState = ({ icon, color, title, text, children }) => (
  <Stack style={styles.empty}>
    {icon ? (
      <IconDisc icon={icon} color={color} size={72} />
    ) : (
      <Logo height={110} style={styles.logo} />
    )}
    <Heading variant="figure" align="center">
      {title}
    </Heading>
    {text ? (
      <Text tone="muted" align="center">
        {text}
      </Text>
    ) : null}
    <Stack gap="sm" style={styles.actions}>
      {children}
    </Stack>
  </Stack>
);

export const NoMatches = ({ query }) => (
  <EmptyState
    icon={Search01Icon}
    color="grey"
    title="No match"
    text={`Nothing here matches “${query}”.`}
  />
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xl,
  },
  logo: { transform: [{ rotate: '-6deg' }], marginBottom: space.sm },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
});
