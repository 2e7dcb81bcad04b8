const { expo } = require('../app.json');

// Config plugins only shape native builds, which are made from the repository root.
module.exports = {
  ...expo,
  icon: undefined,
  plugins: [],
  experiments: { ...expo.experiments, typedRoutes: false },
};
