const {TestEnvironment} = require('jest-environment-node');

/** Provides `loadSqlite()`: the WebAssembly build is an ES module, which Jest's sandbox cannot import. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    let sqlitePromise;
    this.global.loadSqlite = () => (sqlitePromise ??= import('@evolu/sqlite-wasm').then(module => module.default()));
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(new WeakRef(timeout));
      return timeout;
    };
  }

  async teardown() {
    // react-native-dropdownalert leaves its timeout running after unmount, and it would crash in a closed sandbox.
    this.timeouts.forEach(timeout => clearTimeout(timeout.deref()));
    await super.teardown();
  }
};
