import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { loadAnatomy } from './loadAnatomy';

/**
 * Loads the organs and pathways when `isEnabled` is first true, and keeps them. `anatomy` is null
 * while they load, and after an `error`.
 */
export function useAnatomy({ isEnabled, detailLevel }) {
  const { loadAssetBytes } = useServices();
  const [result, setResult] = useState(null);
  const currentResult = result?.detailLevel === detailLevel ? result : null;
  const isLoading = isEnabled && !currentResult;

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    loadAnatomy(loadAssetBytes, detailLevel).then(
      (anatomy) => isCurrent && setResult({ detailLevel, anatomy }),
      (error) => isCurrent && setResult({ detailLevel, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isLoading, loadAssetBytes, detailLevel]);

  return { anatomy: currentResult?.anatomy ?? null, error: currentResult?.error ?? null };
}
