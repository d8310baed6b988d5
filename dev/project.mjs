/** The "demo-" prefix tells the Firebase tools that no real project exists. */
export const PROJECT_ID = 'demo-spotup';
