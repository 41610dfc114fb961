import { CITIES } from '@domain/cities/index.js';
import { Avatar } from '@/components/ui';

const LEADING_CITY = new RegExp(`^(${CITIES.map(({ name }) => name).join('|')})市?(?=\\p{L})`, 'u');

/** A registered name starts with its city, which would give every local company the same initial. */
export function CompanyAvatar({ company, size }) {
  return <Avatar name={company.name.replace(LEADING_CITY, '')} size={size} />;
}
