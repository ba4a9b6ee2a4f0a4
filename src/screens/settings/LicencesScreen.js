import packagesByLicence from '../../assets/licences.json';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { TopicList } from '../../components/settings/TopicList';

const TOPICS = Object.fromEntries(
  Object.entries(packagesByLicence).map(([licence, names]) => [licence, names.join(', ')]),
);

export const LicencesScreen = () => (
  <Screen title="Licences" width="narrow">
    <Text>
      Windrose is built with these open-source libraries and typefaces, under these licences.
    </Text>
    <TopicList topics={TOPICS} />
  </Screen>
);
