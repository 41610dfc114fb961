export const ROLE_HOMES = { seeker: '/home', employer: '/hr/jobs', reviewer: '/review/queue' };

const OPEN_TO_ALL = ['index', 'privacy', '+not-found'];
const ROLES_BY_FOLDER = {
  '(seeker)': ['seeker'],
  '(employer)': ['employer'],
  '(reviewer)': ['reviewer'],
  chat: ['seeker', 'employer'],
};

export const mayChangeRole = (user) => user.role !== 'reviewer' && !user.onboarded;

/** Whether `user` (null when signed out) may see the route whose file is `app/<name>`. */
export function mayOpen(name, user) {
  const [folder] = name.split('/');
  if (OPEN_TO_ALL.includes(name)) return true;
  if (!user) return folder === '(auth)' && name !== '(auth)/role';
  if (user.deleted || name === 'restore') return user.deleted && name === 'restore';
  if (folder === '(auth)') return name === '(auth)/role' && mayChangeRole(user);
  return ROLES_BY_FOLDER[folder]?.includes(user.role) ?? true;
}

export function startPath(user) {
  if (!user) return '/welcome';
  if (user.deleted) return '/restore';
  return ROLE_HOMES[user.role] ?? '/role';
}

/** For `navigation.reset`: no history, only the start route, which knows where each user belongs. */
export const FRESH_START = { index: 0, routes: [{ name: 'index' }] };
