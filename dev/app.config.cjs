// The app's own settings, less the native plugins: the dev entry runs in a browser or in Expo Go.
const { plugins, ...expo } = require('../app.json').expo;

module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./src/', '"../src/'));
