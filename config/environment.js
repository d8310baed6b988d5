function requireVariable(name, value) {
  if (!value?.trim()) {
    throw new Error(`The environment variable ${name} is not set. .env.example describes it.`);
  }
  return value.trim();
}

/** Returns the production settings. Expo inlines a variable only where its name is written in full. */
export function readEnvironment() {
  return {
    firebaseOptions: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_APP_ID',
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    googleWebClientId: requireVariable(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    ),
  };
}
