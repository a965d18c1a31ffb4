const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');
const {getDefaultConfig} = require('@react-native/metro-config');

// A phone build copies all of .env into the app, and every such build runs Metro.
const envFile = join(__dirname, '.env');
const strays = Object.keys(
  existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {},
).filter(name => name !== 'API_URL');
if (strays.length > 0) {
  throw new Error(
    `.env is built into the app, where anyone can read it. Move ${strays.join(', ')} out of it.`,
  );
}

module.exports = getDefaultConfig(__dirname);
