module.exports = require('memfs').fs.promises;
