/** Opens the preview at `path`, sending feedback to the API at `apiUrl`. */
export function openWithApi(page, path, apiUrl) {
  return page.goto(`${path}?${new URLSearchParams({ api: apiUrl })}`);
}
