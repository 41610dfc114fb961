import { openSocket } from './socket.js';

/** A live job, and a conversation that a seeker has opened on it but not yet written in. */
export async function startChat(server, resume) {
  const [employer, seeker] = await Promise.all([server.verifiedEmployer(), server.seeker(resume)]);
  const job = await server.liveJob(employer);
  const { id } = await seeker.post('/conversations', { jobId: job.id });
  return { employer, seeker, job, id, path: `/conversations/${id}` };
}

/** The same with a socket for each person, after the seeker's first message. */
export async function ongoingChat(server, resume) {
  const chat = await startChat(server, resume);
  const [seekerSocket, employerSocket] = await Promise.all(
    [chat.seeker, chat.employer].map((person) => openSocket(person)),
  );
  await seekerSocket.say(chat.id, '你好');
  await employerSocket.next('message.new');
  return { ...chat, seekerSocket, employerSocket };
}

/** Appends `count` messages named "Message SEQ" from one sender, faster than a socket could. */
export async function fillThread({ db, clock }, conversationId, senderId, count) {
  const { lastSeq } = await db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', count) }))
    .where('id', '=', conversationId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const rows = Array.from({ length: count }, (_, index) => lastSeq - count + index + 1).map(
    (seq) => ({
      id: `${conversationId}-${seq}`,
      conversationId,
      seq,
      senderId,
      text: `Message ${seq}`,
      sentAt: clock.now(),
    }),
  );
  while (rows.length > 0) await db.insertInto('messages').values(rows.splice(0, 1000)).execute();
}
