/** Columns that say nothing about a person. Each is named, so that a new one must be judged. */
export const NOT_PERSONAL = {
  meta: ['key', 'value'],
  kyselyMigration: ['name', 'timestamp'],
  kyselyMigrationLock: ['id', 'isLocked'],
  privacyVersions: ['version', 'position', 'lists', 'builtIn', 'publishedAt'],

  addedCities: ['name', 'nameEn', 'pinyin', 'initials', 'lat', 'lng'],
  lines: ['id', 'city', 'name', 'position'],
  lineStops: ['lineId', 'position', 'branch', 'stationId'],
  stations: ['id', 'city', 'name', 'nameEn', 'pinyin', 'searchText', 'lat', 'lng', 'point'],
  landmarks: [
    'id',
    'city',
    'name',
    'nameEn',
    'kind',
    'pinyin',
    'searchText',
    'lat',
    'lng',
    'point',
  ],

  companies: ['revision', 'statusBeforeSuspension', 'creditCodeReleased'],
  jobs: ['revision'],
  conversations: ['lastSeq'],
  listings: ['jobId', 'publishedMs', 'monthlyMax', 'category', 'tags', 'city'],
  lineListings: ['jobId', 'lineId', 'chordKm', 'monthlyMax', 'category', 'tags'],
};
