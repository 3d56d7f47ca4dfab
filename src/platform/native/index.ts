import * as opSqlite from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Skia} from '@shopify/react-native-skia';
import {AppState, Linking, PermissionsAndroid, Platform as ReactNativePlatform} from 'react-native';
import backgroundFetch from 'react-native-background-fetch';
import bluetooth from 'react-native-bluetooth-classic';
import * as fileSystem from 'react-native-fs';
import * as keychain from 'react-native-keychain';
import Share from 'react-native-share';
import {zip} from 'react-native-zip-archive';
import type {Platform, Unsubscribe} from '..';
import {systemClock} from '../clock';
import type {PrinterTransport} from '../printer';
import {createBackgroundTask} from './backgroundTask';
import {camera} from './camera';
import {pickFile} from './filePicker';
import {readFontBase64} from './fonts';
import {createHttpTransport} from './httpTransport';
import {subscribeToConnectivity} from './network';
import {renderPdf} from './pdf';
import {createAndroidPrinterTransport, iosPrinterTransport} from './printerTransport';
import {createSecureStorage} from './secureStorage';
import {createFileSharer} from './share';
import {createSqliteDriver} from './sqliteDriver';
import {temporaryFiles} from './temporaryFiles';
import {composeSms, dialPhone} from './phoneApps';

/** Installed by react-native-get-random-values. */
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

function getDatabaseDirectory(): string {
  return ReactNativePlatform.OS === 'android'
    ? `${fileSystem.DocumentDirectoryPath}/databases`
    : `${fileSystem.LibraryDirectoryPath}/databases`;
}

function createPrinterTransport(): PrinterTransport {
  return ReactNativePlatform.OS === 'android'
    ? createAndroidPrinterTransport({
        bluetooth,
        permissions: PermissionsAndroid,
        apiLevel: ReactNativePlatform.Version,
      })
    : iosPrinterTransport;
}

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' while a system prompt covers the app.
    if (state !== 'inactive') {
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
}

export function createNativePlatform(apiBaseUrl: string): Platform {
  const backgroundTask = createBackgroundTask({
    backgroundFetch,
    clock: systemClock,
    isAndroid: ReactNativePlatform.OS === 'android',
    isForeground: () => AppState.currentState === 'active',
    subscribeToForeground,
  });
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    sendHttpRequest: createHttpTransport({
      createRequest: () => new XMLHttpRequest(),
      getMaxTimeoutMs: backgroundTask.getRemainingTimeMs,
    }),
    clock: systemClock,
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),

    sqlite: createSqliteDriver({opSqlite, fileSystem, databaseDirectory: getDatabaseDirectory()}),
    secureStorage: createSecureStorage(keychain),
    // Unlike a store from createAsyncStorage, the default one is excluded from iCloud backups.
    preferences: AsyncStorage,

    subscribeToConnectivity,
    subscribeToForeground,
    backgroundTask,
    openAppSettings: () => Linking.openSettings(),
    dialPhone,
    composeSms,

    camera,
    printer: createPrinterTransport(),
    loadSkia: async () => Skia,
    readFontBase64,

    temporaryFiles,
    renderPdf,
    async zipDirectory(sourceDirectory, outputPath) {
      await zip(sourceDirectory, outputPath);
    },
    shareFiles: createFileSharer(Share, ReactNativePlatform.OS),
    pickFile,
  };
}
