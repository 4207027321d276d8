import { Sphere, Vector3 } from 'three';

/** Contains the 1.72 m body and everything drawn on it. */
export const BODY_BOUNDS = new Sphere(new Vector3(0, 0.86, 0.03), 0.92);

/** Metres framed at zoom 1: the body with its arms out, and a margin. */
export const BODY_FRAME = { width: 1.17, height: 1.84 };
