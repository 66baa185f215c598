// Jest maps style sheets to this module.
module.exports = {};
