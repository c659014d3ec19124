module.exports = require('../../frontend/createMetroConfig')(__dirname);
