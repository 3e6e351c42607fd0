module.exports = require('./firstRelease').buildFirstRelease;
