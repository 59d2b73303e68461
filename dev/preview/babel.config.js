module.exports = require('@tern/mobile/babel.config');
