import { jobDetails } from './fixtures.js';
import { playMainFlow } from './mainFlow.js';

/** The main flow, and then a record of every other kind that a person can make. */
export async function setScene(server) {
  const flow = await playMainFlow(server);
  const { seeker, employer, job, conversation } = flow;
  const [station] = (await seeker.get('/stations?city=上海&q=人民广场')).items;
  await seeker.patch('/resume', {
    birthYear: 1995,
    stationId: station.id,
    visibleToEmployers: true,
    experience: [{ title: '分拣员', company: '示例物流', years: 1.5 }],
    summary: '“quotes” \'"\\ and\nlines\u2028𠮷 😀',
  });
  await seeker.put(`/jobs/${job.id}/save`);
  const report = await seeker.post('/reports', {
    jobId: job.id,
    conversationId: conversation.id,
    reason: 'other',
    note: '住宿条件与描述不符。',
  });
  const secondJob = await server.liveJob(employer, { title: '仓库打包员' });
  const pendingJob = await employer.post('/jobs', jobDetails({ title: '夜班理货员' }));
  const reviewer = await server.reviewer();
  return { ...flow, reviewer, station, report, secondJob, pendingJob };
}
