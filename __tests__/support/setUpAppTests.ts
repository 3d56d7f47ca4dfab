import {configure} from '@testing-library/react-native';

// A screen waits for real SQLite and the fake server, which can be slow on a loaded machine.
configure({asyncUtilTimeout: 15_000});
