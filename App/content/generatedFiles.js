import fs from 'node:fs';
import path from 'node:path';
import { packBuffers, unpackBuffers } from '../src/domain/binary/bufferArchive.js';
import { GENERATED_DIRECTORY } from './paths.js';

export function getGeneratedPath(fileName) {
  return path.join(GENERATED_DIRECTORY, fileName);
}

export function writeGeneratedFile(fileName, data) {
  const filePath = getGeneratedPath(fileName);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, data);
}

export function writeGeneratedJson(fileName, value) {
  writeGeneratedFile(fileName, JSON.stringify(value));
}

export function readGeneratedJson(fileName) {
  return JSON.parse(fs.readFileSync(getGeneratedPath(fileName), 'utf8'));
}

export function writeGeneratedArchive(fileName, { metadata, arrays }) {
  writeGeneratedFile(fileName, packBuffers({ metadata, arrays }));
}

export function readGeneratedArchive(fileName) {
  return unpackBuffers(new Uint8Array(fs.readFileSync(getGeneratedPath(fileName))));
}
