const createTargetConfig = require('../../plugins/createTargetConfig');

module.exports = createTargetConfig({ type: 'share', name: 'HopwordShare', usesKeychain: true });
