import { useLayoutEffect, useState } from 'react';
import { BufferAttribute, SphereGeometry } from 'three';
import { useThree } from '../fiber';
import { createEyeMaterial } from '../materials/eyeMaterial';
import { createSkinMaterial } from '../materials/skinMaterial';
import { RENDER_ORDER } from '../renderOrder';
import { createGeometry } from './createGeometry';
import { useDisposable } from './useDisposable';

function createSkinGeometry({ body: { arrays }, skinMarks, detailLevel }) {
  return createGeometry({
    index: arrays.index,
    attributes: {
      position: new BufferAttribute(arrays.position, 3),
      normal: new BufferAttribute(arrays.normal, 3),
      ambientOcclusion: new BufferAttribute(arrays.ambientOcclusion, 1, true),
      curvature: new BufferAttribute(arrays.curvature, 1, true),
      isInterior: new BufferAttribute(arrays.isInterior, 1),
      markEdge: new BufferAttribute(skinMarks.arrays[`${detailLevel}Edge`], 2),
      markTint: new BufferAttribute(skinMarks.arrays[`${detailLevel}Tint`], 4, true),
    },
  });
}

function createEyeGeometry() {
  const { index, attributes } = new SphereGeometry(1, 20, 14);
  return createGeometry({
    index: index.array,
    attributes: { position: attributes.position },
    instanceCount: 2,
  });
}

function createOpaqueMaterial(opacity) {
  return createSkinMaterial({ opacity });
}

function createDepthMaterial(opacity) {
  return createSkinMaterial({ opacity, transparent: true, colorWrite: false });
}

function createTranslucentMaterial(opacity) {
  return createSkinMaterial({ opacity, transparent: true, depthWrite: false });
}

/**
 * The skin and eyes, at `opacity` from 0 to 1. Translucent skin is drawn to the depth buffer first,
 * so that only its nearest layer is blended and the order of its triangles does not matter.
 */
export function Body({ model, opacity }) {
  const invalidate = useThree((state) => state.invalidate);
  const [opacityUniform] = useState({ value: opacity });
  const skin = useDisposable(createSkinGeometry, model);
  const eyes = useDisposable(createEyeGeometry);
  const eyeMaterial = useDisposable(createEyeMaterial, model.body.metadata.eye);
  const opaqueMaterial = useDisposable(createOpaqueMaterial, opacityUniform);
  const depthMaterial = useDisposable(createDepthMaterial, opacityUniform);
  const translucentMaterial = useDisposable(createTranslucentMaterial, opacityUniform);

  useLayoutEffect(() => {
    opacityUniform.value = opacity;
    invalidate();
  }, [opacityUniform, opacity, invalidate]);

  return (
    <>
      <group visible={opacity === 1}>
        <mesh geometry={skin} material={opaqueMaterial} renderOrder={RENDER_ORDER.skin} />
        <mesh geometry={eyes} material={eyeMaterial} renderOrder={RENDER_ORDER.skin} />
      </group>
      <group visible={opacity < 1}>
        <mesh geometry={skin} material={depthMaterial} renderOrder={RENDER_ORDER.skinDepth} />
        <mesh geometry={skin} material={translucentMaterial} renderOrder={RENDER_ORDER.skin} />
      </group>
    </>
  );
}
