import 'react-native';

// dev/ brings React Native's globals into the server's type check. The overload that is declared last has priority.
declare global {
  function setInterval(callback: () => void, intervalMs: number): NodeJS.Timeout;
}
