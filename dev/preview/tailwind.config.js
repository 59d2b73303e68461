module.exports = require('@tern/mobile/tailwind.config');
