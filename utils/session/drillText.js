import { formatQuantity } from '../format';

/** Formats totals against drill's rep target: "25 of 20 shots". */
export function formatRepProgress(drill, totals) {
  return `${totals.attempts} of ${formatQuantity(drill.repTarget, 'shot')}`;
}

/** Formats totals against drill's optional make target: "21 makes, target 20". */
export function formatMakeProgress(drill, totals) {
  const makes = formatQuantity(totals.makes, 'make');
  return drill.makeTarget === null ? makes : `${makes}, target ${drill.makeTarget}`;
}
