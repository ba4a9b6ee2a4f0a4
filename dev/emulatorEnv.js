// Import this before anything under functions/, so that the Admin SDK talks only to the emulators.
import { addressOf, PROJECT_ID } from './emulators.js';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: addressOf('auth'),
  FIRESTORE_EMULATOR_HOST: addressOf('firestore'),
  METADATA_SERVER_DETECTION: 'none',
});
