import fs from 'node:fs';
import subsetFont from 'subset-font';
import { FONT_FAMILIES } from '../../src/theme/tokens.js';
import { writeGeneratedFile } from '../generatedFiles.js';
import { listFiles } from '../listFiles.js';
import { readPackageFile } from '../readPackageFile.js';

/** Latin, with the accented letters that users type in titles and feedback. */
const LATIN_CHARACTERS = String.fromCodePoint(
  ...Array.from({ length: 0x250 - 0x20 }, (_, index) => 0x20 + index),
);

function collectCharacters(rootPaths) {
  const text = rootPaths
    .flatMap(listFiles)
    .map((filePath) => fs.readFileSync(filePath, 'utf8').replace(/[ -~]/g, ''))
    .join('');
  return [...new Set(LATIN_CHARACTERS + text)].join('');
}

async function writeSubset(family, sourceFile, characters) {
  const font = readPackageFile(`@expo-google-fonts/${sourceFile}`);
  const subset = await subsetFont(font, characters, { targetFormat: 'truetype' });
  writeGeneratedFile(`fonts/${family}.ttf`, subset);
}

/** Classical text uses only the regular serif, so the semibold omits the characters of the books. */
export async function buildFonts({ interfacePaths, contentPaths }) {
  const interfaceCharacters = collectCharacters(interfacePaths);
  const allCharacters = interfaceCharacters + collectCharacters(contentPaths);
  const { regular, medium, semibold, serif, serifSemibold } = FONT_FAMILIES;

  await writeSubset(regular, 'inter/400Regular/Inter_400Regular.ttf', allCharacters);
  await writeSubset(medium, 'inter/500Medium/Inter_500Medium.ttf', allCharacters);
  await writeSubset(semibold, 'inter/600SemiBold/Inter_600SemiBold.ttf', allCharacters);
  await writeSubset(serif, 'noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf', allCharacters);
  await writeSubset(
    serifSemibold,
    'noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf',
    interfaceCharacters,
  );
}
