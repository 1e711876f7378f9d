const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/** Jest starts the largest files first, but the small files that run the screen suites take longest. */
module.exports = class ScreensFirstSequencer extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => path.endsWith('-screens.test.tsx')).flat();
  }
};
