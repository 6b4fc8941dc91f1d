import type { MediaKind } from '@sitehand/core';
import type { ComponentType } from 'react';

export interface PickRequest {
  from: 'camera' | 'gallery';
  kind: MediaKind;
  /** Some pickers let more be chosen. */
  most: number;
}

export type PickProblem = 'camera_denied' | 'gallery_denied' | 'no_camera' | 'unreadable';

/** Picked files are temporary. A cancel picks none and is no problem. */
export interface PickResult {
  uris: string[];
  problem?: PickProblem;
}

export interface CompressOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface CaptureService {
  /** Photos come already reduced. Never rejects. */
  pick: (request: PickRequest) => Promise<PickResult>;
  sizeOf: (uri: string) => Promise<number>;
  /** Read from the video itself, because pickers misreport it. */
  secondsOf: (uri: string) => Promise<number>;
  /** Gives another temporary file, or the same one. Rejects when aborted. */
  compressVideo: (uri: string, options: CompressOptions) => Promise<string>;
  /** Deletes a temporary file, but never an original in the person's gallery. Never rejects. */
  release: (uri: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

/** Files that outlive a restart. Store their names, not their URIs, which an update can change. */
export interface KeptFiles {
  /** Rejects with the code ENOSPC when the phone is full. */
  keep: (uri: string, name: string) => Promise<void>;
  uriOf: (name: string) => string;
  /** The `file` of an upload call, or null if the file has gone. */
  partOf: (name: string) => Promise<object | null>;
  /** Never rejects. */
  remove: (name: string) => Promise<void>;
  /** Deletes what was downloaded or picked, and leaves the kept files. Never rejects. */
  clearCache: () => Promise<void>;
}

export interface ViewSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The view fills its parent. */
export interface MediaViewProps {
  source: ViewSource;
  /** A preview is cropped, and a video's stands still. Otherwise it plays, with controls. */
  preview: boolean;
  onLoad: () => void;
  onError: () => void;
}

export interface MediaServices {
  capture: CaptureService;
  files: KeptFiles;
  Photo: ComponentType<MediaViewProps>;
  Video: ComponentType<MediaViewProps>;
}
