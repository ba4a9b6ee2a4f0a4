import { Screen } from '../../components/common/Screen';
import { TopicList } from '../../components/settings/TopicList';

const TOPICS = {
  'The night before':
    'Create the event, paste your players, then open Print and choose “Print the event kit”. Once slips are printed, everyone’s seats stay as the slips show them.',
  'What do I do next?':
    'The black or white button at the foot of the event’s overview is always the next step: seat the round, start the clock, enter scores, close the round, finish.',
  'Someone is late or leaves':
    'Tap their name in Roster or in Rounds. You see who would move before anything changes, and get a short list to correct by pen.',
  'Swapping seats':
    'In Rounds, choose “Swap seats” and tap two seats. You can also drag one name onto another. On a touch screen, hold it first.',
  'Entering scores':
    'Type each score and press Next or Enter. An empty field stays blank, which is not the same as 0. On a laptop, press T and type a number to jump to that table.',
  'A score is wrong':
    'Open the table and type the right figure. Undo takes back your last change, and History can bring back any earlier score. If the event is finished, reopen it first.',
  'The wall board':
    'On a laptop, open the board in a new window and drag it to the TV. On a phone or tablet, mirror the screen. Press and hold to leave the board.',
  'A weekly league':
    'Create a season and add its members. Each week choose “Add session”, tick who came, and seat. Anyone else you add plays as a guest.',
  'Keeping events safe':
    'Every change is saved on this device as you make it. A backup file protects you if the device is lost or the browser is cleared, and moves events to another device.',
  'With no internet':
    'Everything but Windrose Plus works offline. In a browser, open Windrose once while connected and it is kept for next time.',
};

export const HelpScreen = () => (
  <Screen title="Help">
    <TopicList topics={TOPICS} />
  </Screen>
);
