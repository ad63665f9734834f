const { expo } = require("../frontend/app.json");

// The product's configuration, with its asset and plugin paths made relative to this workspace.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../frontend/'));
