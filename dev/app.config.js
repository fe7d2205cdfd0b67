const { name, slug, scheme, orientation, userInterfaceStyle } = require("../app.json").expo;

const favicon = require.resolve("../assets/favicon.png");

// Expo does not inherit app.json. This is the part of it that a browser and Expo Go use.
module.exports = { name, slug, scheme, orientation, userInterfaceStyle, web: { favicon } };
