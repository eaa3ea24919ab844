import { readFileSync } from 'node:fs';

import type { Clock } from '@/services/Clock';
import type { FileStorage } from '@/services/FileStorage';

import type { Faults } from '../Faults';
import { LOW_STORAGE_FREE_BYTES } from '../injectFaults';

/** Holds files in memory. A `sourceUri` is a file on the test machine's disk. */
export class MemoryFileStorage implements FileStorage {
  readonly filesByPath = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  freeBytes = 12_000_000_000;

  constructor(private readonly dependencies: { clock: Clock; faults: Faults }) {}

  readFile(path: string) {
    const file = this.filesByPath.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file.bytes;
  }

  writeFile(path: string, bytes: Uint8Array) {
    this.filesByPath.set(path, { bytes, modifiedAt: this.dependencies.clock.getWallTimeMs() });
  }

  getUri(path: string) {
    return `file:///documents/${path}`;
  }

  async getSizeBytes(path: string) {
    return this.filesByPath.get(path)?.bytes.length ?? null;
  }

  async getFreeBytes() {
    return this.dependencies.faults.isActive('lowStorage')
      ? LOW_STORAGE_FREE_BYTES
      : this.freeBytes;
  }

  async listFiles(directoryPath: string) {
    return [...this.filesByPath]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, { bytes, modifiedAt }]) => ({ path, sizeBytes: bytes.length, modifiedAt }));
  }

  async readRange(path: string, start: number, end: number) {
    return new Uint8Array(this.readFile(path).subarray(start, end));
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    const existingBytes = this.filesByPath.get(path)?.bytes ?? new Uint8Array();
    this.writeFile(path, Buffer.concat([existingBytes, bytes]));
  }

  async copyFromUri(sourceUri: string, path: string) {
    this.writeFile(path, readFileSync(sourceUri));
  }

  /** The source is a committed fixture, so it stays on disk. */
  moveFromUri(sourceUri: string, path: string) {
    return this.copyFromUri(sourceUri, path);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.writeFile(destinationPath, this.readFile(sourcePath));
    this.filesByPath.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.filesByPath.delete(path);
  }
}
