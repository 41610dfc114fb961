import { saveCredentials } from '@/services/credentials';

export const signInAs = async (account) =>
  saveCredentials({ ...account, user: await account.get('/me') });
