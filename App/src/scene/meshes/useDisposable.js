import { useEffect, useMemo } from 'react';

/** Returns `create(input)`, a geometry or material, and frees its GPU memory when it is replaced. */
export function useDisposable(create, input) {
  const resource = useMemo(() => create(input), [create, input]);
  useEffect(() => () => resource.dispose(), [resource]);
  return resource;
}
