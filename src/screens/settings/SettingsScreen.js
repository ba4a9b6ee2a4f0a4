import File01Icon from '@hugeicons/core-free-icons/File01Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import appConfig from '../../../app.json';
import { Grid, Stack } from '../../components/common/Layout';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Options } from '../../components/common/Options';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { UpdateNotice } from '../../components/files/UpdateNotice';
import { CertificateNames } from '../../components/print/CertificateChoices';
import { PaperOptions } from '../../components/print/PaperOptions';
import { SoundSettings } from '../../components/settings/SoundSettings';
import { StorageSettings } from '../../components/settings/StorageSettings';
import { changeSettings, useSettings } from '../../store/settings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const SettingsScreen = ({ navigation }) => {
  const theme = useSettings((settings) => settings.theme);
  return (
    <Screen title="Settings">
      <UpdateNotice />
      <Grid minWidth={400} most={2} gap="xxl">
        <Stack gap="xl">
          <Section title="Theme">
            <Options
              name="Theme"
              minWidth={84}
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => changeSettings({ theme: value })}
            />
          </Section>
          <Section title="Printing">
            <PaperOptions />
            <CertificateNames />
          </Section>
          <Section title="Sound">
            <SoundSettings />
          </Section>
        </Stack>
        <Stack gap="xl">
          <Section title="Storage">
            <StorageSettings />
          </Section>
          <Section title="About">
            <ListGroup>
              <ListRow
                icon={HelpCircleIcon}
                color="teal"
                title="Help"
                onPress={() => navigation.navigate('Help')}
              />
              <ListRow
                icon={SquareLock02Icon}
                color="indigo"
                title="Privacy"
                onPress={() => navigation.navigate('Privacy')}
              />
              <ListRow
                icon={File01Icon}
                color="amber"
                title="Licences"
                onPress={() => navigation.navigate('Licences')}
              />
              <ListRow
                icon={InformationCircleIcon}
                color="grey"
                title="Windrose"
                detail={`Version ${appConfig.expo.version}`}
              />
            </ListGroup>
          </Section>
        </Stack>
      </Grid>
    </Screen>
  );
};
