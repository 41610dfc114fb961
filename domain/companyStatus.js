export const COMPANY_STATUSES = ['pending', 'verified', 'rejected', 'suspended'];

const COMPANY_MOVES = {
  edit: { from: ['pending', 'verified', 'rejected'], to: 'pending' },
  approve: { from: ['pending'], to: 'verified' },
  reject: { from: ['pending'], to: 'rejected' },
  suspend: { from: ['pending', 'verified', 'rejected'], to: 'suspended' },
};

/** The status after a move, or undefined where the move is not allowed. */
export const companyStatusAfter = (status, move) =>
  COMPANY_MOVES[move].from.includes(status) ? COMPANY_MOVES[move].to : undefined;

/** A change to any of these goes back to review. */
export const COMPANY_FIELDS = [
  'name',
  'creditCode',
  'licenceImageUrl',
  'address',
  'contactRole',
  'lat',
  'lng',
];
