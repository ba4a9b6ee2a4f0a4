// A config plugin. AsyncStorage on Android stops at 6 MB unless this Gradle property raises it.
const { withGradleProperties } = require('expo/config-plugins');

const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return gradle;
  });
