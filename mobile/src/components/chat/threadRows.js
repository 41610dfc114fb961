import { isSameDay } from 'date-fns/isSameDay';

const RUN_GAP_MS = 5 * 60_000;

function storedRow(message, { ownId, otherReadSeq }) {
  const own = message.senderId === ownId;
  return {
    // The same key as its outbox entry had, so that the bubble stays put when it is confirmed.
    key: own && message.clientId ? message.clientId : message.id,
    message,
    own,
    at: message.sentAt,
    mark: own ? (message.seq <= otherReadSeq ? 'read' : 'sent') : null,
  };
}

const unsentRow = (entry) => ({
  key: entry.clientId,
  message: entry,
  own: true,
  at: entry.queuedAt,
  mark: entry.failure ? 'failed' : 'pending',
});

const continuesRun = (row, next) =>
  next?.own === row.own &&
  next.mark === row.mark &&
  isSameDay(row.at, next.at) &&
  new Date(next.at) - new Date(row.at) < RUN_GAP_MS;

/** The thread's bubbles, stored ones first. Only the last of a run shows its time and mark. */
export function toThreadRows({ messages, unsent, ...reader }) {
  const stored = messages.map((message) => storedRow(message, reader));
  const storedKeys = new Set(stored.map(({ key }) => key));
  const rows = [...stored, ...unsent.map(unsentRow).filter(({ key }) => !storedKeys.has(key))];
  return rows.map((row, index) => ({
    ...row,
    startsDay: index === 0 || !isSameDay(rows[index - 1].at, row.at),
    endsRun: !row.message.seq || !continuesRun(row, rows[index + 1]),
  }));
}
