import {join} from 'node:path';

// This file and the bundles in dist/ lie equally deep in the package.
const PACKAGE_DIR = join(__dirname, '..');

export const MIGRATIONS_DIR = join(PACKAGE_DIR, 'migrations');
export const PORTAL_DIR = join(PACKAGE_DIR, '../portal/dist');
