import { classicsLibrary } from '../src/domain/classics';

/**
 * Returns the bundled library, unless the page defines `window.previewExcerpts`. End-to-end tests
 * set it to invented excerpts, because a checkout may lack the book text.
 */
export function createClassicsLibrary() {
  const excerpts = window.previewExcerpts;
  if (!excerpts) return classicsLibrary;
  return {
    hasText: () => true,
    getExcerpts: (pointCode) => excerpts.filter((excerpt) => excerpt.pointCode === pointCode),
  };
}
