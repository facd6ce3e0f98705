import type { Component, ComponentType, ReactNode, RefObject } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** Holds one secret in the platform's encrypted store. */
export interface KeystoreService {
  readSecret(): Promise<string | null>;
  writeSecret(value: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface IdService {
  createUuid(): string;
}

export interface DeviceDetails {
  model: string;
  systemName: string;
  systemVersion: string;
  appVersion: string;
}

export interface DeviceService {
  getDetails(): DeviceDetails;
}

export type HapticKind = 'selection' | 'success';

export interface HapticsService {
  play(kind: HapticKind): void;
}

export type SoundName = 'tap' | 'reward' | 'levelUp' | 'correct' | 'mistake';

export interface SoundService {
  play(name: SoundName): void;
}

export interface Reminder {
  /** Scheduling an existing `id` replaces that reminder. */
  id: string;
  title: string;
  body: string;
  /** First delivery time, in milliseconds since the Unix epoch. */
  timestamp: number;
  repeatsDaily?: boolean;
}

/** A notification that arrived in the foreground or that the user opened. */
export interface PushMessage {
  id: string;
  title: string;
  body: string;
}

export interface PushService {
  register(token: string): Promise<void>;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Each method also resolves when the user dismisses the share sheet. */
export interface ShareService {
  shareText(content: { title: string; text: string }): Promise<void>;
  shareImage(content: { title: string; uri: string }): Promise<void>;
  shareFile(content: {
    title: string;
    uri: string;
    mimeType: string;
  }): Promise<void>;
  /** `fileName` includes its extension. */
  shareTextFile(content: {
    fileName: string;
    mimeType: string;
    text: string;
  }): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface CaptureService {
  /** Resolves to the URI of a PNG. The view needs `collapsable={false}`. */
  captureView(ref: RefObject<Component | null>): Promise<string>;
}

export interface PdfService {
  /** Resolves to the URI of an A4 PDF. `fileName` excludes the extension. */
  createPdf(document: { html: string; fileName: string }): Promise<string>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  pointerEvents?: ViewProps['pointerEvents'];
  children?: ReactNode;
}

/** The platform capabilities that an entry point passes to `App`. */
export interface AppServices {
  /** Has no trailing slash, and may include a path. */
  apiBaseUrl: string;
  storage: StorageService;
  keystore: KeystoreService;
  network: NetworkService;
  ids: IdService;
  device: DeviceService;
  haptics: HapticsService;
  sound: SoundService;
  push: PushService;
  share: ShareService;
  clipboard: ClipboardService;
  capture: CaptureService;
  pdf: PdfService;
  links: LinkService;
  Gradient: ComponentType<GradientProps>;
}
