const KB = 1024;
const MB = 1024 * KB;

/** Text limits count characters (code points), not bytes or UTF-16 units. */
export const LIMITS = {
  bodyBytes: 256 * KB,
  frameBytes: 32 * KB,
  photoBytes: 15 * MB,
  photoPixels: 110_000_000,
  companyName: 100,
  contactRole: 50,
  creditCode: 18,
  title: 100,
  district: 30,
  address: 100,
  requirements: 1000,
  description: 3000,
  headcount: 999,
  pay: 1_000_000,
  message: 2000,
  note: 2000,
  summary: 500,
  keyword: 100,
  keywordTerms: 10,
  clientId: 128,
  pageDefault: 20,
  pageMax: 100,
  applicationsPerDay: 50,
  countedWaiting: 999,
};

export const countCharacters = (text) => [...text].length;
