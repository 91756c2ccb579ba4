import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Failure } from '../failure';

export const DEFAULT_DATA_DIR = '.vpr';

interface LocalState {
  secret: string;
  clockOffsetMs: number;
  /** Whether the first start, with or without sample data, has completed. */
  isSetUp: boolean;
}

/** Where local mode keeps everything. */
export class DataFolder {
  readonly path: string;

  private constructor(dir: string) {
    this.path = resolve(dir);
  }

  static create(dir: string): DataFolder {
    try {
      mkdirSync(dir, { recursive: true, mode: 0o700 });
    } catch (error) {
      throw new Failure(`Cannot use ${dir} as the data folder: ${(error as Error).message}`);
    }
    return new DataFolder(dir);
  }

  static existing(dir: string): DataFolder {
    const folder = new DataFolder(dir);
    if (existsSync(folder.stateFile)) return folder;
    throw new Failure(
      `${folder.path} holds no data. Name the folder with --data, or set DATABASE_URL.`,
    );
  }

  get database(): string {
    return join(this.path, 'database');
  }

  get media(): string {
    return join(this.path, 'media');
  }

  readState(): LocalState {
    if (!existsSync(this.stateFile)) {
      this.writeState({
        secret: randomBytes(32).toString('hex'),
        clockOffsetMs: 0,
        isSetUp: false,
      });
    }
    return JSON.parse(readFileSync(this.stateFile, 'utf8')) as LocalState;
  }

  updateState(change: Partial<LocalState>): void {
    this.writeState({ ...this.readState(), ...change });
  }

  private get stateFile(): string {
    return join(this.path, 'state.json');
  }

  private writeState(state: LocalState): void {
    const draft = `${this.stateFile}.new`;
    writeFileSync(draft, JSON.stringify(state, null, 2), { mode: 0o600 });
    renameSync(draft, this.stateFile);
  }
}
