import { Organs } from './Organs';
import { Pathways } from './Pathways';

/** Draws the organs and internal pathways of `anatomy` (see useAnatomy) inside the Canvas. */
export function AnatomyLayer({ anatomy, organIds, pathwayIds }) {
  return (
    <>
      <Organs archive={anatomy.organs} organIds={organIds} />
      <Pathways archive={anatomy.pathways} pathwayIds={pathwayIds} />
    </>
  );
}
