import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { DAY, MINUTE, SECOND } from '../clock.js';
import { publish } from '../db/events.js';
import { newId } from '../db/ids.js';
import { settleMeta } from '../db/meta.js';
import { ApiError } from '../http/errors.js';

const ACCESS_LIFE = 15 * MINUTE;
const IDLE_SESSION_LIFE = 90 * DAY;
const REMEMBERED_TOKENS = 10_000;

const hash = (token) => createHash('sha256').update(token).digest('base64url');
const randomToken = () => randomBytes(32).toString('base64url');

/** Ends one session, or all of a person's, and tells every process to close their sockets. */
export async function endSessions(trx, { userId, sessionId }) {
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (query) => query.where('id', '=', sessionId))
    .execute();
  await publish(trx, 'session.ended', { userId, sessionId });
}

export const loadSigningKey = (db) => settleMeta(db, 'signing_key', randomToken());

export async function createSessions({ db, clock }) {
  const key = await loadSigningKey(db);
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    // Expiry is checked against the injected clock instead.
    ignoreExpiration: true,
    cache: REMEMBERED_TOKENS,
  });

  const issue = ({ id, userId }, refreshToken) => ({
    userId,
    refreshToken,
    accessToken: sign({ sub: userId, sid: id, exp: Math.floor(clock.after(ACCESS_LIFE) / SECOND) }),
  });

  return {
    async start(userId) {
      const refreshToken = randomToken();
      const session = {
        id: newId(),
        userId,
        refreshHash: hash(refreshToken),
        createdAt: clock.now(),
        expiresAt: clock.after(IDLE_SESSION_LIFE),
      };
      await db.insertInto('sessions').values(session).execute();
      return issue(session, refreshToken);
    },

    /**
     * The next token is derived from the last, so a retry after a lost answer gets the same one.
     * A token stops working once its successor has been used.
     */
    async refresh(token) {
      const next = createHmac('sha256', key).update(`refresh:${token}`).digest('base64url');
      const used = hash(token);
      const session = await db
        .updateTable('sessions')
        .set({
          refreshHash: hash(next),
          previousRefreshHash: used,
          expiresAt: clock.after(IDLE_SESSION_LIFE),
        })
        .where((eb) => eb.or({ refreshHash: used, previousRefreshHash: used }))
        .where('expiresAt', '>', clock.now())
        .returning(['id', 'userId'])
        .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
      return issue(session, next);
    },

    /** The id of the session that an access token was issued for. */
    readAccessToken(token) {
      let claims;
      try {
        claims = verify(token);
      } catch {
        throw new ApiError('not_signed_in');
      }
      if (claims.exp * SECOND <= clock.now()) throw new ApiError('token_expired');
      return claims.sid;
    },

    removeExpired: () => db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute(),
  };
}
