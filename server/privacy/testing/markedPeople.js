import { jobDetails, newCreditCode } from '../../testing/fixtures.js';
import { openSocket } from '../../testing/socket.js';

/** Hands out values that occur nowhere else, and remembers them. */
function createMarker(owner) {
  const marks = [];
  const keep = (value) => (marks.push(String(value)), value);
  return { marks, keep, text: (field) => keep(`${owner}mark${field}`.toLowerCase()) };
}

async function markedEmployer(server) {
  const { marks, keep, text } = createMarker('hr');
  const reviewer = await server.reviewer();
  const employer = await server.pendingEmployer({
    name: `${text('name')}人力资源`,
    creditCode: keep(newCreditCode()),
    address: text('address'),
    contactRole: text('role'),
    lat: keep(31.224466),
    lng: keep(121.446688),
  });
  const companyPath = `/companies/${employer.company.id}`;
  await reviewer.post(`/review${companyPath}/reject`, { revision: 1, reason: text('rejection') });
  employer.company = await server.approve(
    'companies',
    await employer.patch(companyPath, { contactRole: `${text('newRole')}hrmarkrole` }),
  );

  const job = await server.liveJob(employer, {
    title: text('title'),
    description: `${text('description')} 微信 ${text('wechat')}`,
    requirements: text('requirements'),
    district: text('district'),
    address: text('workplace'),
    lat: keep(31.213579),
    lng: keep(121.413579),
  });
  const rejected = await employer.post('/jobs', jobDetails({ title: text('otherTitle') }));
  await reviewer.post(`/review/jobs/${rejected.id}/reject`, {
    revision: rejected.revision,
    reason: text('jobRejection'),
  });
  keep(employer.phone);
  return Object.assign(employer, { marks, text, job });
}

async function markedSeeker(server) {
  const { marks, keep, text } = createMarker('seeker');
  const seeker = await server.seeker({
    name: text('name'),
    gender: keep('female'),
    birthYear: 1987,
    payMin: 6000,
    homeLat: keep(31.197531),
    homeLng: keep(121.397531),
    visibleToEmployers: true,
    summary: text('summary'),
    experience: [{ title: text('job'), company: text('company'), years: 3 }],
  });
  keep(seeker.phone);
  return Object.assign(seeker, { marks, text });
}

/** A seeker and an employer who filled every field with marked values, and used every feature. */
export async function markedPeople(server) {
  const employer = await markedEmployer(server);
  const seeker = await markedSeeker(server);
  const jobId = employer.job.id;

  await seeker.put(`/jobs/${jobId}/save`);
  const application = await seeker.post(`/jobs/${jobId}/apply`);
  await employer.get(`/talent/${seeker.id}`);
  const chat = await seeker.post('/conversations', { jobId });
  for (const person of [seeker, employer]) {
    const socket = await openSocket(person);
    await socket.say(chat.id, `先交押金 ${person.text('message')}`, person.text('clientId'));
    socket.close();
  }
  await seeker.post(`/conversations/${chat.id}/share-phone`);
  const note = seeker.text('note');
  const report = await seeker.post('/reports', {
    jobId,
    reason: 'other',
    note,
    conversationId: chat.id,
  });
  const reviewer = await server.reviewer();
  await reviewer.post(`/review/reports/${report.id}/dismiss`, { reason: `Quoting ${note}` });
  return { seeker, employer, jobId, application, chat, report };
}
