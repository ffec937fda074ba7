const productionConfig = require('../app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { ...productionConfig.android, adaptiveIcon: undefined },
  web: { output: 'single', favicon: require.resolve('../assets/brand-mark.png') },
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};
