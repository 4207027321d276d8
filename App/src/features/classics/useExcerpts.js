import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';

/** Returns the excerpts of `pointCode` in the chosen script, and whether they have text. */
export function useExcerpts(pointCode) {
  const { classicsLibrary } = useServices();
  const script = useSelector((state) => state.classics.script);
  const excerpts = useMemo(
    () => classicsLibrary.getExcerpts(pointCode, { script }),
    [classicsLibrary, pointCode, script],
  );
  return { excerpts, hasText: classicsLibrary.hasText() };
}
