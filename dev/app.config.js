const { expo: rootConfig } = require('../app.json');

// Expo resolves asset paths against this directory, and the assets are in its parent.
module.exports = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./assets/', '"../assets/'));
