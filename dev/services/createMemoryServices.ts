import { createElement } from 'react';
import { View } from 'react-native';
import type { AppServices } from '../../src/services/types';
import {
  createRecordingServices,
  type ServiceCall,
} from './createRecordingServices';
import { createStorageServices } from './createStorageServices';

export interface MemoryServices extends AppServices {
  calls: ServiceCall[];
  setOnline(isOnline: boolean): void;
}

/** Creates isolated in-memory services for one Jest test. */
export function createMemoryServices(): MemoryServices {
  const calls: ServiceCall[] = [];
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let uuidCount = 0;

  return {
    ...createRecordingServices(calls),
    ...createStorageServices(new Map()),
    apiBaseUrl: 'https://api.test',
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    ids: {
      createUuid() {
        uuidCount += 1;
        return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
      },
    },
    device: {
      getDetails: () => ({
        model: 'Test phone',
        systemName: 'Jest',
        systemVersion: '1',
        appVersion: '0.0.0',
      }),
    },
    Gradient: ({ children, style }) => createElement(View, { style }, children),
    calls,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach(listener => listener(value));
    },
  };
}
