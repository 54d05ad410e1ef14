const createTargetConfig = require('../../plugins/createTargetConfig');

module.exports = createTargetConfig({ type: 'safari', name: 'HopwordSafari', usesKeychain: true });
