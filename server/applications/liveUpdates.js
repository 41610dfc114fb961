import { loadApplicationRow, toPlainApplication } from './applicationStore.js';

/** Sends each changed application to the sockets that this process holds for its two people. */
export function sendLiveUpdates({ db, events }, sockets) {
  events.on('application.changed', async ({ applicationId, seekerId, employerUserId }) => {
    if (!sockets.has(seekerId) && !sockets.has(employerUserId)) return;
    const row = await loadApplicationRow(db, applicationId);
    const tell = (userId, role) =>
      sockets.send(userId, {
        type: 'application.updated',
        application: toPlainApplication(row, role),
      });
    tell(seekerId, 'seeker');
    if (row.companyStatus !== 'suspended') tell(employerUserId, 'employer');
  });
}
