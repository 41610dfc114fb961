import { DELETE, JOB_TITLE, KEEP, ownedThrough } from './holding.js';

const conversationsAs = (side, column, alsoExported = []) => ({
  row: 'messages',
  group: `${side}Conversations`,
  table: 'conversations',
  of: ownedThrough(column),
  order: ['lastMessageAt', 'id'],
  columns: ['id', 'jobId', column, 'lastMessageAt', `${side}Blocked`],
  exportOnly: [`${side}Opened`, `${side}ReadSeq`, `${side}Unread`, ...alsoExported],
  labels: [JOB_TITLE],
  // The other person's thread hangs on this row, which holds no text.
  erase: KEEP,
});

export const everyone = [
  {
    row: 'account',
    group: 'account',
    table: 'users',
    of: ownedThrough('id'),
    order: ['id'],
    columns: ['id', 'phone', 'role', 'createdAt'],
    exportOnly: ['deletedAt', 'purgedAt'],
    erase: { phone: null, role: null },
  },
  {
    row: 'sign_in',
    group: 'sessions',
    table: 'sessions',
    of: ownedThrough('userId'),
    order: ['createdAt', 'id'],
    columns: ['userId', 'createdAt', 'expiresAt'],
    withheld: ['id', 'refreshHash', 'previousRefreshHash'],
    erase: DELETE,
  },
  {
    row: 'sign_in',
    // Hashes that are tied to no account, and are swept long before a purge.
    table: 'signInCodes',
    withheld: ['id', 'phoneHash', 'addressHash', 'codeHash', 'tries', 'sentAt'],
    erase: KEEP,
  },
  {
    row: 'consent',
    group: 'acceptances',
    table: 'privacyAcceptances',
    of: ownedThrough('userId'),
    order: ['acceptedAt', 'version'],
    columns: ['userId', 'version', 'acceptedAt'],
    erase: DELETE,
  },
  {
    row: 'consent',
    group: 'acceptedVersion',
    table: 'users',
    of: ownedThrough('id'),
    order: ['id'],
    exportOnly: ['privacyAcceptedVersion'],
    erase: { privacyAcceptedVersion: null },
  },
  {
    row: 'messages',
    group: 'messages',
    table: 'messages',
    of: ownedThrough('senderId'),
    order: ['conversationId', 'seq'],
    columns: ['id', 'conversationId', 'senderId', 'clientId', 'text', 'sentAt'],
    exportOnly: ['seq', 'kind', 'flags'],
    erase: { text: '', flags: '[]', clientId: null },
  },
  {
    row: 'messages',
    // Handing these to an employer would show who reported them.
    table: 'reportMessages',
    of: ownedThrough('senderId'),
    withheld: ['reportId', 'seq', 'senderId', 'text', 'sentAt'],
    erase: { text: '' },
  },
  conversationsAs('seeker', 'seekerId', ['phoneShared', 'seekerWrote', 'createdAt']),
  {
    ...conversationsAs('employer', 'employerUserId'),
    // A chat that a seeker opened but never wrote in is not the employer's to know about.
    of: (userId) => (eb) => eb('employerUserId', '=', userId).and('lastSeq', '>', 0),
  },
  {
    row: 'decisions',
    group: 'decisions',
    table: 'auditLog',
    of: ownedThrough('reviewerId'),
    order: ['at', 'id'],
    columns: ['id', 'reviewerId', 'companyId', 'jobId', 'reportId', 'action', 'reason', 'at'],
    erase: KEEP,
  },
  { row: 'decisions', table: 'companies', withheld: ['reviewedBy'], erase: KEEP },
];
