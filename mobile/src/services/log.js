import { consoleTransport, logger } from 'react-native-logs';

/** Never give it a token, phone number, position or anything that a user wrote. */
export const log = logger.createLogger({ severity: 'warn', transport: consoleTransport });
