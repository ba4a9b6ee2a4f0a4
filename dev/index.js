import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from '../App';
import { standInBilling } from './billing';
import { addressOf, FUNCTIONS_URL, PROJECT_ID } from './emulators';

const services = {
  billing: standInBilling,
  firebase: {
    options: { apiKey: 'demo', projectId: PROJECT_ID },
    functionsUrl: FUNCTIONS_URL,
    liveUrl: `${FUNCTIONS_URL}/live`,
    firestoreSettings: { host: addressOf('firestore'), ssl: false },
    authUrl: `http://${addressOf('auth')}`,
  },
};

registerRootComponent(() => <App services={services} />);
