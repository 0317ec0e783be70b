const { createSyncFn } = require('synckit');

module.exports = createSyncFn(require.resolve('./bundle.cjs'), { timeout: 120_000 });
