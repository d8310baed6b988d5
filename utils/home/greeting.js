/** Returns the greeting for the local hour of time. */
export function getGreeting(time) {
  const hour = new Date(time).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 17) return 'Good afternoon';
  return 'Good evening';
}
