import { ORGAN_IDS } from '../../src/domain/anatomy/organs.js';
import { buildRibbons } from '../../src/domain/geometry/ribbons.js';
import { readGeneratedJson, writeGeneratedArchive, writeGeneratedFile } from '../generatedFiles.js';
import { createOcclusionBaker } from './bakeOcclusion.js';
import { createOrganArchive } from './createOrganArchive.js';
import { meshParts } from './meshParts.js';
import { modelOrgans } from './modelOrgans.js';
import { tracePathways } from './pathways/tracePathways.js';
import { renderThumbnail } from './renderThumbnail.js';
import { createSkinFinder } from './skinSurface.js';

export async function buildOrgans() {
  const findSkin = createSkinFinder('low');

  const parts = modelOrgans(findSkin);
  const getVertexOcclusion = createOcclusionBaker(parts);
  const meshes = await meshParts(parts);
  const fullArchive = createOrganArchive(meshes.full, getVertexOcclusion);
  const lowArchive = createOrganArchive(meshes.low, getVertexOcclusion);
  writeGeneratedArchive('organs-full.bin', fullArchive);
  writeGeneratedArchive('organs-low.bin', lowArchive);
  for (const organId of ORGAN_IDS) {
    writeGeneratedFile(`organ-thumbnails/${organId}.png`, renderThumbnail(lowArchive, organId));
  }

  const branches = tracePathways({ placements: readGeneratedJson('placements.json'), findSkin });
  writeGeneratedArchive('pathways.bin', { arrays: buildRibbons(branches) });
}
