import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const functionsUrl = `https://us-central1-${projectId}.cloudfunctions.net`;
const liveUrl = process.env.EXPO_PUBLIC_LIVE_URL ?? `${functionsUrl}/live`;

const services = {
  // An app store's Billing plugs in here: see docs/deploying.md.
  billing: null,
  firebase: apiKey && projectId ? { options: { apiKey, projectId }, functionsUrl, liveUrl } : null,
};

registerRootComponent(() => <App services={services} />);
