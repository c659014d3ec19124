// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

module.exports = require('../frontend/createMetroConfig');
