import '../scripts/environment.mjs';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../project.mjs';

const app = initializeApp({ projectId: PROJECT_ID }, 'seed');

export const auth = getAuth(app);
export const firestore = getFirestore(app);
