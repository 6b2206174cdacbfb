import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDiskFileStore } from '../../platforms/server/disk-file-store';
import { describeFileStoreContract } from '../support/file-store-contract';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));
afterAll(() => rm(rootDirectory, { recursive: true }));

describeFileStoreContract(createDiskFileStore(rootDirectory));
