import { sql } from 'kysely';
import { COMPANY_FIELDS } from '../../../domain/companyStatus.js';
import { JOB_FIELDS } from '../../../domain/jobStatus.js';
import { DELETE, ownedThrough } from './holding.js';

// A small shop's name and address are often its owner's, and any free text may name a person. So
// all of it goes, and seekers' old applications and chats show these words instead.
const ERASED_COMPANY = {
  name: '已注销企业 (Deleted company)',
  licenceImageUrl: '',
  address: '',
  contactRole: '',
};
const ERASED_JOB = {
  title: '已删除职位 (Deleted job)',
  description: '',
  requirements: '',
  district: '',
  address: '',
};

/** To about 10 km: maps still have a point to show, and it is nobody's door. */
const blur = (degrees) => sql`round((${degrees})::numeric, 1)`;
const BLURRED_PIN = { lat: blur(sql.ref('lat')), lng: blur(sql.ref('lng')) };

/** The same erasure in a JSON copy of the record. */
function erasedCopy(column, erased) {
  const copy = sql.ref(column);
  return sql`${copy} || ${JSON.stringify(erased)}::jsonb || jsonb_build_object(
    'lat', ${blur(sql`${copy} ->> 'lat'`)}, 'lng', ${blur(sql`${copy} ->> 'lng'`)})`;
}

const ofCompany = (userId) =>
  sql`company_id = (select id from companies where owner_user_id = ${userId})`;
const ofJobs = (userId) => sql`job_id in (select id from jobs where ${ofCompany(userId)})`;

/** Deleting the account must be no way out of a suspension, so its code and reason stay. */
const ifSuspended = (kept, otherwise) =>
  sql`case when status = 'suspended' then ${kept} else ${otherwise} end`;

const jobSnapshotsIn = (table, of) => ({
  row: 'jobs',
  table,
  of,
  withheld: ['jobSnapshot'],
  erase: { jobSnapshot: erasedCopy('jobSnapshot', ERASED_JOB) },
});

export const employer = [
  {
    row: 'company',
    group: 'company',
    table: 'companies',
    of: ownedThrough('ownerUserId'),
    order: ['id'],
    columns: [
      'id',
      'ownerUserId',
      ...COMPANY_FIELDS.filter((field) => field !== 'licenceImageUrl'),
      'status',
      'rejectReason',
      'suspendReason',
      'submittedAt',
      'verifiedAt',
    ],
    exportOnly: ['licenceImageUrl', 'approved', 'flags', 'reviewedAt', 'createdAt'],
    erase: {
      ...ERASED_COMPANY,
      ...BLURRED_PIN,
      creditCode: ifSuspended(sql.ref('creditCode'), ''),
      approved: sql`${erasedCopy('approved', ERASED_COMPANY)} || jsonb_build_object(
        'creditCode', ${ifSuspended(sql`approved ->> 'creditCode'`, '')})`,
      status: ifSuspended(sql.ref('status'), 'rejected'),
      statusBeforeSuspension: ifSuspended('rejected', null),
      rejectReason: null,
      flags: '[]',
    },
  },
  {
    row: 'company',
    group: 'reviewResults',
    table: 'auditLog',
    of: (userId) => sql`${ofCompany(userId)} and report_id is null`,
    order: ['at', 'id'],
    columns: ['jobId', 'action', 'reason', 'at'],
    erase: {
      reason: sql`case when action = 'company_suspend' then
        (select ${ifSuspended(sql`audit_log.reason`, null)} from companies where id = company_id)
      end`,
    },
  },
  {
    row: 'company',
    // Decisions on reports could show who reported.
    table: 'auditLog',
    of: (userId) => sql`${ofCompany(userId)} and report_id is not null`,
    withheld: ['reason'],
    erase: { reason: null },
  },
  {
    row: 'licence',
    group: 'licencePhotos',
    table: 'licencePhotos',
    of: ownedThrough('ownerUserId'),
    order: ['createdAt', 'id'],
    columns: ['id', 'ownerUserId', 'createdAt'],
    exportOnly: ['jpeg'],
    erase: DELETE,
  },
  {
    row: 'jobs',
    group: 'jobs',
    table: 'jobs',
    of: ofCompany,
    order: ['createdAt', 'id'],
    columns: ['id', 'companyId', ...JOB_FIELDS, 'status', 'rejectReason', 'createdAt'],
    exportOnly: [
      'approved',
      'flags',
      'nearStationIds',
      'submittedAt',
      'approvedAt',
      'publishedAt',
      'updatedAt',
    ],
    erase: {
      ...ERASED_JOB,
      ...BLURRED_PIN,
      approved: erasedCopy('approved', ERASED_JOB),
      nearStationIds: [],
      rejectReason: null,
      flags: '[]',
    },
  },
  jobSnapshotsIn('applications', ofCompany),
  jobSnapshotsIn('reports', ofJobs),
  {
    row: 'jobs',
    // A copy of the approved text for search. It goes at deletion already, when the jobs close.
    table: 'listings',
    of: ofJobs,
    withheld: ['point', 'title', 'words', 'card', 'station', 'scoring', 'keys'],
    erase: DELETE,
  },
];
