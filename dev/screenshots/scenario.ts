import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Settings } from '../../src/model/settings';
import type { BrowserOptions } from '../companion/protocol';
import type { SampleName } from '../samples/sampleNames';

/** Every scenario starts at this time, in the UTC time zone. */
export const SCENARIO_TIME = new Date('2027-01-08T09:41:00Z');

export interface SeededDocument {
  /** One for each page. 'drawing' has no text, so its document's `ocrStatus` is 'failed'. */
  samples: SampleName[];
  /** Defaults to "Scan N". */
  title?: string;
  ageMinutes?: number;
  isSent?: boolean;
  /** Repeats the pages in the record, though not in the PDF, to reach a limit quickly. */
  repeatCount?: number;
  /** Replaces the size in the record. */
  pdfBytes?: number;
}

/** A 'held' call never settles, and a 'failing' call rejects. */
export type Fault = 'held' | 'failing';

export interface DeviceBehavior {
  isCameraDenied?: boolean;
  /** What the scanner and the picker return. The camera returns them one by one, in a cycle. */
  photos?: (SampleName | 'unreadable')[] | 'unavailable' | 'cancelled';
  freeBytes?: number;
  ocr?: Fault;
  pdfWriting?: Fault;
  /** Takes effect halfway through the zip. */
  zipWriting?: Fault;
  /** Applies to every whole-file write, such as the one that saves a title or a setting. */
  fileWriting?: Fault;
  storageReading?: Fault;
  /** An address, null for no Wi-Fi, or 'held'. Defaults to 192.168.1.23. */
  wifiAddress?: string | null;
  /** The number of attempts to start the server that fail. */
  busyPortCount?: number;
}

export interface ZipDownload {
  /** Defaults to 192.168.1.40. */
  clientIp?: string;
  /** From 0 to 1. The default, 1, completes the download. */
  fraction?: number;
  isAborted?: boolean;
}

/** The methods that involve the server wait until it has started. */
export interface DeviceControls {
  changeBehavior(changes: DeviceBehavior): void;
  moveToBackground(): void;
  openReceiverPage(clientIp?: string): Promise<void>;
  downloadZip(download?: ZipDownload): Promise<void>;
  crashServer(): Promise<void>;
}

export interface StepContext {
  /** `page.clock.fastForward(ms)` advances the app's timers. */
  page: Page;
  t: TFunction;
  device: DeviceControls;
  /** Waits until the app makes no more adapter calls. This also runs before and after the steps. */
  waitUntilIdle(): Promise<void>;
}

export interface Scenario extends Pick<BrowserOptions, 'fontScale' | 'hasRenderError'> {
  /** The start of its file names. */
  name: string;
  /** Also renders it on the small phone. */
  isMain?: boolean;
  /** Defaults to '/'. `{0}` stands for the id of `documents[0]`, and so on. */
  route?: string;
  /** In scan order, oldest first. */
  documents?: SeededDocument[];
  settings?: Partial<Settings>;
  behavior?: DeviceBehavior;
  runSteps?(context: StepContext): Promise<unknown>;
}
