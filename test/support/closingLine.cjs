/** Ends a run with "N passed, N failed". A test file that cannot load counts as one failure. */
module.exports = class ClosingLine {
  onRunComplete(_contexts, results) {
    const failed = results.numFailedTests + results.numRuntimeErrorTestSuites;
    process.once("exit", () => console.log(`${results.numPassedTests} passed, ${failed} failed`));
  }
};
