import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { HelpScreen } from './HelpScreen';
import { LicencesScreen } from './LicencesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    component: SettingsScreen,
    tab: { icon: Settings01Icon, color: 'grey' },
  },
  { name: 'Help', path: 'settings/help', title: 'Help', component: HelpScreen },
  { name: 'Privacy', path: 'settings/privacy', title: 'Privacy', component: PrivacyScreen },
  { name: 'Licences', path: 'settings/licences', title: 'Licences', component: LicencesScreen },
];
