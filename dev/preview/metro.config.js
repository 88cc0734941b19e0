module.exports = require('../metro-config').createDevMetroConfig(__dirname);
