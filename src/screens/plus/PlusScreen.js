import { Grid, Stack } from '../../components/common/Layout';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { OpenLinks } from '../../components/live/OpenLinks';
import { AccountSection } from '../../components/plus/AccountSection';
import { PLUS_FEATURES } from '../../components/plus/features';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { PlanPicker } from '../../components/plus/PlanPicker';
import { PlusHero } from '../../components/plus/PlusHero';
import { refreshEntitlement, usePlusStatus } from '../../store/plus/account';

export const PlusScreen = ({ navigation }) => {
  const status = usePlusStatus();
  const hasSubscribed = status === 'active' || status === 'lapsed';
  return (
    <Screen title="Plus">
      <PlusHero />
      <OutboxNotice />
      <Grid minWidth={380} most={2} gap="xl">
        <Stack gap="xl">
          <Section title="What Plus adds">
            <ListGroup>
              {Object.values(PLUS_FEATURES).map(({ name, text, iconProps, screen }) => (
                <ListRow
                  key={name}
                  {...iconProps}
                  title={name}
                  detail={text}
                  onPress={hasSubscribed && screen ? () => navigation.navigate(screen) : undefined}
                />
              ))}
            </ListGroup>
          </Section>
          {status === 'active' && <OpenLinks />}
        </Stack>
        <Stack gap="xl">
          {status === 'unchecked' && (
            <Notice
              text="Your plan will be checked as soon as you’re connected."
              action={{ label: 'Check now', run: refreshEntitlement }}
            />
          )}
          {(status === 'unpaid' || status === 'lapsed') && <PlanPicker />}
          {status === 'unavailable' ? (
            <Notice
              title="Windrose Plus isn’t set up in this build"
              text="Accounts and purchases aren’t available. Everything else works without them."
            />
          ) : (
            <AccountSection />
          )}
        </Stack>
      </Grid>
    </Screen>
  );
};
