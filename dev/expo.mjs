// Runs the Expo CLI off the network. Setting the variables here works in every shell.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
// Headless mode skips a DevTools download but hides the Expo Go code, which a terminal wants.
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

await import('expo/bin/cli');
