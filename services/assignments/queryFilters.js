import { where } from 'firebase/firestore';

export const PENDING_FILTER = where('state', 'in', ['notStarted', 'inProgress']);
export const COMPLETED_FILTER = where('state', '==', 'completed');

// A range filter on dueDate never matches null, so undated work needs a query of its own.
export const UNDATED_FILTER = where('dueDate', '==', null);
