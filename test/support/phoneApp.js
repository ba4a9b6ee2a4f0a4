import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import { deviceRecords } from '../../dev/samples/deviceRecords.js';
import { navigationRef } from '../../src/navigation/Navigation';
import { useNotices } from '../../src/store/notices';
import { saveNow } from '../../src/store/saving';
import { retryStart } from '../../src/store/startup';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Lets saves and the notices that follow them finish. */
export const settle = () =>
  act(async () => {
    await new Promise((resolve) => setTimeout(resolve, 40));
    await saveNow();
  });

/** Renders the whole app on a phone that holds `{ events, seasons, clubPlayers, settings }`. */
export async function openApp(contents = {}, services = { billing: null, firebase: null }) {
  Dimensions.set({ window: PHONE, screen: PHONE });
  await saveNow();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(await deviceRecords(contents));
  await retryStart();
  useNotices.setState({ notice: null, question: null });
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Windrose' });
}

export async function goTo(name, params) {
  act(() => navigationRef.navigate(name, params));
  await settle();
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
