export function OvernightSetupScreen() {
  return null;
}
