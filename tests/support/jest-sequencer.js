const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/**
 * A platform's first screen test transforms the whole app. Starting with one for each platform
 * keeps two workers from transforming the same files.
 */
module.exports = class RoutesFirstSequencer extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => path.endsWith('routes.test.tsx')).flat();
  }
};
