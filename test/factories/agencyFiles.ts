export const STOCKING_HEADER = 'Date,Water,Town,Species,Count,Size,Latitude,Longitude,Code';

/** A CSV line under `STOCKING_HEADER`. */
export function buildStockingLine({
  date = '2027-04-05',
  water = 'TEST P',
  town = 'Augusta',
  species = 'BROOK TROUT',
  count = '300',
  size = '10',
  position = '44.31,-69.78',
  code = '',
} = {}) {
  return [date, water, town, species, count, size, position, code].join(',');
}

export const NO_POSITION = ',';

export function buildStockingReport(...rows: Parameters<typeof buildStockingLine>[0][]) {
  return [STOCKING_HEADER, ...rows.map(row => buildStockingLine(row))];
}

export function buildSquare(west: number, south: number, sideDegrees = 0.01) {
  const [east, north] = [west + sideDegrees, south + sideDegrees];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function buildGeoJson(...features: { properties: object; geometry: object | null }[]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(feature => ({ type: 'Feature', ...feature })),
  });
}

/** The .shp and .dbf of one point with a NAME, laid out as in ESRI's shapefile specification. */
export function buildPointShapefile(name: string, x: number, y: number) {
  const pointShapeType = 1;
  const shp = Buffer.alloc(128);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(pointShapeType, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(10, 104);
  shp.writeInt32LE(pointShapeType, 108);
  shp.writeDoubleLE(x, 112);
  shp.writeDoubleLE(y, 120);

  const dbfHeader = Buffer.alloc(65);
  dbfHeader.writeUInt8(3, 0);
  dbfHeader.writeUInt32LE(1, 4);
  dbfHeader.writeUInt16LE(dbfHeader.length, 8);
  dbfHeader.writeUInt16LE(name.length + 1, 10);
  dbfHeader.write('NAME', 32);
  dbfHeader.write('C', 43);
  dbfHeader.writeUInt8(name.length, 48);
  dbfHeader.write('\r', 64);
  return { shp, dbf: Buffer.concat([dbfHeader, Buffer.from(` ${name}`)]) };
}
