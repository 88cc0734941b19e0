import { ExpoRoot } from 'expo-router';

const routeModules = require.context('../app', true, /\.tsx?$/);

export function AppRouter() {
  return <ExpoRoot context={routeModules} />;
}
