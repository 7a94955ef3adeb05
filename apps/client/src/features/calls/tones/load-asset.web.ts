/** In a browser, an imported asset is its URL. */
export function loadAssetUri(assetModule: number): Promise<string> {
  return Promise.resolve(String(assetModule));
}
