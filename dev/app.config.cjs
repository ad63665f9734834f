const { expo } = require("../frontend/app.json");

// The product's configuration, with its asset paths made relative to this workspace.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll("./assets/", "../frontend/assets/"));
