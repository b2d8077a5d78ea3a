import {expose} from 'comlink';

import {databaseOperations} from './opfsDatabases';
import {writeFile} from './opfsFiles';

const operations = {writeFile, ...databaseOperations};

export type StorageOperations = typeof operations;

expose(operations);
