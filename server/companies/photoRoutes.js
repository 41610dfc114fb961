import { once } from 'node:events';
import multipart from '@fastify/multipart';
import { LIMITS } from '../../domain/limits.js';
import { licenceUploadView } from '../../domain/schemas/companies.js';
import { idParams } from '../../domain/schemas/fields.js';
import { ApiError } from '../http/errors.js';
import { LICENCE_PATH, loadPhoto, removeUnusedPhotos, storePhoto } from './licencePhotos.js';
import { cleanPhoto } from './photoCleaning.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

async function readUpload(request) {
  if (request.headers['content-length'] > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) {
    throw new ApiError('photo_too_large');
  }
  const part = await request.file().catch(() => undefined);
  if (!part) throw new ApiError('photo_missing');
  // toBuffer alone would refuse only after the whole upload had arrived.
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit')]).catch(() => {});
  if (part.file.truncated) throw new ApiError('photo_too_large');
  if (!bytes) throw new ApiError('photo_unreadable');
  return bytes;
}

export default async function photoRoutes(app) {
  const { db, clock } = app.context;
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 10, fieldSize: 1024 },
  });
  await removeUnusedPhotos(db, clock);
  app.schedule('@hourly', () => removeUnusedPhotos(db, clock));

  app.post(
    LICENCE_PATH,
    {
      config: { access: ['employer'] },
      schema: { consumes: ['multipart/form-data'], response: { 200: licenceUploadView } },
    },
    async (request) => {
      const jpeg = await cleanPhoto(await readUpload(request));
      return { licenceImageUrl: await storePhoto(db, clock, request.user.id, jpeg) };
    },
  );

  app.get(`${LICENCE_PATH}/:id`, { schema: { params: idParams } }, async (request, reply) => {
    const jpeg = await loadPhoto(db, request.params.id, request.user);
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
  });
}
