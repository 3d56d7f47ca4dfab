import {cleanupAsync} from '@testing-library/react-native/pure';

// The library's own hook yields to timers before it unmounts, which lets them update the app
// outside `act`. Hooks run in order of registration, so import this module before the library.
afterEach(cleanupAsync);
