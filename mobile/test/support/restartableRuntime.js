const Runtime = require('jest-runtime').default;

/**
 * Makes `jest.resetModules()` an app restart: the app's modules are evaluated afresh, while
 * libraries and the fake phone stay loaded. Loading those again would take seconds each time.
 */
module.exports = class RestartableRuntime extends Runtime {
  resetModules() {
    for (const path of [...this._moduleRegistry.keys()]) {
      if (!/[\\/](node_modules|test|contract)[\\/]/.test(path)) this._moduleRegistry.delete(path);
    }
  }

  teardown() {
    super.resetModules();
    super.teardown();
  }
};
