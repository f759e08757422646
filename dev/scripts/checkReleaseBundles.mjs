// Exports the production bundles and fails if one contains a module of dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|faults|test)\/|^\/src\/.*__tests__\//;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// Hermes ships no bytecode compiler for Linux on Arm.
const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64';
execFileSync('expo', ['export', '--source-maps', ...(isLinuxOnArm ? ['--no-bytecode'] : [])], {
  env: { API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readOutputJson(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/src/App.jsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.jsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
