import {expose} from 'comlink';

import {databaseOperations} from './opfsDatabases';
import {fileOperations} from './opfsFiles';

const operations = {...fileOperations, ...databaseOperations};

export type StorageOperations = typeof operations;

expose(operations);
