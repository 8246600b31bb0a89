module.exports = require('../../../scripts/entryProject').appConfigFor(__dirname);
