const {TestEnvironment} = require('jest-environment-node');

let sqlitePromise;

/** Provides `loadSqlite()`: the WebAssembly build is an ES module, which Jest's sandbox cannot import. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.loadSqlite = () => (sqlitePromise ??= import('@evolu/sqlite-wasm').then(module => module.default()));
  }

  async teardown() {
    // Releases the in-memory database files of this test file.
    sqlitePromise = undefined;
    await super.teardown();
  }
};
