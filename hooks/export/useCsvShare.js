import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { createCsv, createCsvFileName } from '../../utils/export/csv';
import { useAsyncAction } from '../useAsyncAction';
import { useToday } from '../useToday';

/**
 * Returns `{ shareCsv, isPending }`. shareCsv({ title, columns, rows }) opens the share sheet with
 * a CSV file named after title, and reports a failure in a toast.
 */
export function useCsvShare() {
  const { shareSheet } = useDependencies();
  const showToast = useToast();
  const today = useToday();

  const { run: shareCsv, isPending } = useAsyncAction(async ({ title, columns, rows }) => {
    try {
      await shareSheet.shareFile({
        fileName: createCsvFileName(title, today),
        contents: createCsv(columns, rows),
        mimeType: 'text/csv',
      });
    } catch {
      showToast("Couldn't create the file. Check your phone's free space and try again.", 'error');
    }
  });

  return { shareCsv, isPending };
}
