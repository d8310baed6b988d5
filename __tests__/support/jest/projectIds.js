const { availableParallelism } = require('node:os');

/** The only project whose callables and triggers the Functions emulator runs. */
const FUNCTIONS_PROJECT_ID = 'demo-spotup';

/** A project with the same security rules, which only the Jest worker workerId uses. */
function getWorkerProjectId(workerId) {
  return `${FUNCTIONS_PROJECT_ID}-worker-${workerId}`;
}

const WORKER_PROJECT_IDS = Array.from({ length: availableParallelism() }, (_, index) =>
  getWorkerProjectId(index + 1),
);

module.exports = { FUNCTIONS_PROJECT_ID, getWorkerProjectId, WORKER_PROJECT_IDS };
