// Jest maps style sheets and the gazetteer asset to this module.
module.exports = {};
