import { indexes as declaredIndexes } from '../../../firestore.indexes.json';

function formatIndex(collectionGroup, fields) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${fieldNames.join(', ')}`;
}

async function fetchUsedIndexes(projectId) {
  const endpoint = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${endpoint}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} returned ${response.status}`);

  const { reports = [] } = await response.json();
  return reports.map(({ index }) => {
    const [, collectionGroup] = /collectionGroups\/([^/]+)/.exec(index.name);
    return formatIndex(collectionGroup, index.fields);
  });
}

/**
 * Returns the composite indexes that queries in projectId have used and firestore.indexes.json lacks.
 * Field order counts: equality fields in alphabetical order, then the range or ordering field.
 */
export async function findMissingIndexes(projectId) {
  const declared = declaredIndexes.map((index) => formatIndex(index.collectionGroup, index.fields));
  const used = await fetchUsedIndexes(projectId);
  return used.filter((index) => !declared.includes(index));
}
