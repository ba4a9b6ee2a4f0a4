import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from '../App';

const services = { billing: null, firebase: null };

registerRootComponent(() => <App services={services} />);
