const { withMainActivity } = require('expo/config-plugins');
const withJavaSource = require('./withJavaSource');

const CLASS_NAME = 'com.hopword.launch.LaunchIntentActivity';
const TEMPLATE_SUPERCLASS = ': ReactActivity()';

function replaceSuperclass(modConfig) {
  const { contents } = modConfig.modResults;
  modConfig.modResults.contents = contents.replace(TEMPLATE_SUPERCLASS, `: ${CLASS_NAME}()`);
  if (!modConfig.modResults.contents.includes(CLASS_NAME)) {
    throw new Error(`MainActivity must contain "${TEMPLATE_SUPERCLASS}"`);
  }
  return modConfig;
}

/** Makes MainActivity extend LaunchIntentActivity. */
module.exports = function withLaunchIntentActivity(config) {
  return withJavaSource(withMainActivity(config, replaceSuperclass), CLASS_NAME);
};
