module.exports = require("../../../dev/preview").buildPreview;
