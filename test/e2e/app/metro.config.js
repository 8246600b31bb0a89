module.exports = require('../../../scripts/entryProject').metroConfigFor(__dirname);
