const createTargetConfig = require('../../plugins/createTargetConfig');

module.exports = createTargetConfig({ type: 'widget', name: 'HopwordWidget' });
