const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
/** Equal to the import limit, so that every export can be restored. The default is 6. */
const DATABASE_SIZE_MB = 100;

/** Raises the size limit of AsyncStorage's Android database. */
module.exports = function withDatabaseSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return config;
  });
};
