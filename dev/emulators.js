// Where the Firebase emulators are. Their ports are written only in dev/firebase.json.
import config from './firebase.json' with { type: 'json' };

// The CLI never reaches a real project whose id starts with "demo-".
export const PROJECT_ID = 'demo-windrose';

export const EMULATORS = config.emulators;

export const addressOf = (name) => `${EMULATORS[name].host}:${EMULATORS[name].port}`;

export const FUNCTIONS_URL = `http://${addressOf('functions')}/${PROJECT_ID}/us-central1`;

/** The environment that keeps the Firebase CLI on this computer. */
export const CLI_WITHOUT_NETWORK = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Where the CLI looks for its message of the day.
  FIREBASE_REALTIME_URL: `http://localhost:${EMULATORS.hub.port}`,
};
