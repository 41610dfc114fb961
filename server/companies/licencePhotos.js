import { sql } from 'kysely';
import { DAY } from '../clock.js';
import { newId } from '../db/ids.js';
import { invalidField, notFound } from '../http/errors.js';

export const LICENCE_PATH = '/uploads/licence';
const UNUSED_PHOTOS_PER_OWNER = 10;

const photoUrl = sql`${sql.lit(`${LICENCE_PATH}/`)} || licence_photos.id`;

// The approved photo stays while a newer one waits, so that the reviewer can compare them.
const unused = sql`not exists (
  select from companies
  where companies.owner_user_id = licence_photos.owner_user_id
    and ${photoUrl} in (companies.licence_image_url, companies.approved ->> 'licenceImageUrl'))`;

/** Gives the photo's URL. Only an owner's newest unused photos stay, which bounds the storage. */
export async function storePhoto(db, clock, ownerUserId, jpeg) {
  const id = newId();
  await db
    .insertInto('licencePhotos')
    .values({ id, ownerUserId, jpeg, createdAt: clock.now() })
    .execute();
  const surplus = db
    .selectFrom('licencePhotos')
    .select('id')
    .where('ownerUserId', '=', ownerUserId)
    .where(unused)
    .orderBy('createdAt', 'desc')
    .offset(UNUSED_PHOTOS_PER_OWNER);
  await db.deleteFrom('licencePhotos').where('id', 'in', surplus).execute();
  return `${LICENCE_PATH}/${id}`;
}

export async function loadPhoto(db, id, reader) {
  const { jpeg } = await db
    .selectFrom('licencePhotos')
    .select('jpeg')
    .where('id', '=', id)
    .$if(reader.role !== 'reviewer', (query) => query.where('ownerUserId', '=', reader.id))
    .executeTakeFirstOrThrow(notFound);
  return jpeg;
}

export const assertOwnPhoto = (trx, ownerUserId, url) =>
  trx
    .selectFrom('licencePhotos')
    .select('id')
    .where('ownerUserId', '=', ownerUserId)
    .where(photoUrl, '=', url)
    .executeTakeFirstOrThrow(() =>
      invalidField('licenceImageUrl', {
        zh: '没有找到这张照片，请重新上传营业执照。',
        en: 'That photo was not found. Upload the licence again.',
      }),
    );

export const removeUnusedPhotos = (db, clock) =>
  db.deleteFrom('licencePhotos').where('createdAt', '<', clock.ago(DAY)).where(unused).execute();
