import './unmountAfterEach';
import {configure} from '@testing-library/react-native';

// A screen waits for real SQLite and the fake server, which can be slow on a loaded machine.
configure({asyncUtilTimeout: 15_000});

// React's debug build captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// RTK Query stores its subscriptions 500 ms after an unmount, then notifies in an animation frame.
// Both must run before Jest tears the environment down.
afterAll(async () => {
  await new Promise(resolve => setTimeout(resolve, 600));
  await new Promise(resolve => requestAnimationFrame(resolve));
});
