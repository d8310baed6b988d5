import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createAuthStorage } from '../services/authStorage';

export function createFirebase(firebaseOptions) {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(createAuthStorage(AsyncStorage)),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
