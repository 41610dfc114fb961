import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { clearCredentials } from '@/services/credentials';
import { phone } from './phoneNotifications';

configure({ asyncUtilTimeout: 20_000 });

// Answers from a real server arrive when they will, not inside act().
const OUTSIDE_ACT = /not wrapped in act|not configured to support act/;

let errors;

beforeEach(async () => {
  await Promise.all([AsyncStorage.clear(), clearCredentials()]);
  phone.reset();
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!OUTSIDE_ACT.test(parts[0])) errors.push(format(...parts));
  });
});

afterEach(() => expect(errors).toEqual([]));
