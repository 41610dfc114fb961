import assert from 'node:assert/strict';
import { PEOPLES_SQUARE } from './fixtures.js';
import { openSocket } from './socket.js';

/** A verified company's job is found, applied to and discussed. Gives the people and records. */
export async function playMainFlow(server) {
  const employer = await server.verifiedEmployer();
  const job = await server.liveJob(employer);
  const seeker = await server.seeker();

  const nearby = new URLSearchParams({ ...PEOPLES_SQUARE, radiusKm: 3 });
  const card = (await seeker.all(`/jobs/search?${nearby}`)).find(({ id }) => id === job.id);
  assert.equal(card.company.verified, true);

  const application = await seeker.post(`/jobs/${job.id}/apply`);
  const [applicant] = await employer.all(`/jobs/${job.id}/applications`);
  assert.equal(applicant.id, application.id);

  const conversation = await seeker.post('/conversations', { jobId: job.id });
  const sockets = [await openSocket(seeker), await openSocket(employer)];
  const question = await sockets[0].say(conversation.id, 'Is housing provided?');
  assert.equal((await sockets[1].next('message.new')).message.id, question.id);
  const answer = await sockets[1].say(conversation.id, '包住，四人间。');
  assert.equal((await sockets[0].next('message.new')).message.id, answer.id);
  sockets.forEach((socket) => socket.close());

  return { employer, seeker, job, application, conversation, messages: [question, answer] };
}
