// expo-file-system, expo-sqlite and expo-secure-store, over real files and real SQLite.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { runStatement } from '../sqlite';
import { device } from './device';

export const pathOf = (uri) => uri.replace('file://', '');

class Entry {
  path;
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? pathOf(part)));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  write = (text, { encoding } = {}) => fs.writeFileSync(this.path, text, encoding);
  text = async () => fs.readFileSync(this.path, 'utf8');
  delete = () => fs.unlinkSync(this.path);
  async move(destination) {
    await new Promise(setImmediate);
    if (device.isDiskFull) {
      fs.writeFileSync(destination.path, 'half');
      throw new Error('ENOSPC (No space left on device)');
    }
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

class Directory extends Entry {
  create = ({ idempotent }) => fs.mkdirSync(this.path, { recursive: idempotent });
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    get cache() {
      return new Directory(device.container, 'cache');
    },
    get document() {
      return new Directory(device.container, 'documents');
    },
  },
};

export const sqlite = {
  async openDatabaseAsync(name) {
    const database = new BetterSqlite(join(device.container, 'documents', name));
    // Like expo-sqlite, which leaves SQLite's defensive mode off.
    database.unsafeMode(true);
    device.openDatabases.push(database);
    // A killed app runs no further.
    const whileAlive = async (work) => (database.open ? work() : new Promise(() => undefined));
    return {
      execAsync: (script) => whileAlive(() => void database.exec(script)),
      async prepareAsync(source) {
        let [rows, failure] = [[], null];
        const statement = {
          async executeForRawResultAsync(parameters) {
            if (!device.openStatements.has(statement)) throw new Error('Access to closed resource');
            try {
              if (device.failingSql?.test(source)) throw new Error('database or disk is full');
              rows = await whileAlive(() => runStatement(database, source, parameters));
            } catch (error) {
              throw (failure = error);
            }
            // A statement has one cursor, which is its latest run's.
            return { getAllAsync: async () => rows };
          },
          async finalizeAsync() {
            device.openStatements.delete(statement);
            if (failure) throw failure;
          },
        };
        device.openStatements.add(statement);
        return statement;
      },
    };
  },
};

export const secureStore = {
  async getItemAsync(key) {
    if (device.isKeychainBroken) throw new Error('Could not decrypt the value');
    return device.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};
