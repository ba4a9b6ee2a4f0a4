import { Screen } from '../../components/common/Screen';
import { TopicList } from '../../components/settings/TopicList';

const TOPICS = {
  'Your events stay on this device':
    'Without Windrose Plus, nothing is sent anywhere. There is no advertising and no tracking. From a roster file, only names and club IDs are kept.',
  'Your Plus account':
    'Your email address and the dates of your subscription are kept with Google’s Firebase service, which also holds whatever you choose to send.',
  'The live link':
    'While it is on, anyone with the link sees players’ names, seats and scores, the clock and your message. Club IDs and hidden standings are never shared. Switching it off removes it all.',
  'The ladder and cloud backups':
    'Only your account can read them. The ladder holds names, club IDs and finishing orders. A backup holds the whole event.',
  'Deleting your account':
    '“Delete account” in the Plus tab removes your login and everything in the cloud. The events on this device stay.',
};

export const PrivacyScreen = () => (
  <Screen title="Privacy">
    <TopicList topics={TOPICS} />
  </Screen>
);
