/** Writes the map page and its tiles to `out/assets/map/`. */
export async function buildMap(): Promise<void> {}
