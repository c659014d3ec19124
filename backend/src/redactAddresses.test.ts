import { redactAddresses } from './redactAddresses';

test.each([
  ['connect ECONNREFUSED 192.0.2.7:5432', 'connect ECONNREFUSED [address]:5432'],
  ['connect ECONNREFUSED ::1:5432', 'connect ECONNREFUSED [address]'],
  ['connect ETIMEDOUT 2001:db8:0:1:2:3:4:5:443', 'connect ETIMEDOUT [address]'],
  ['{"address":"2001:db8::7","port":443}', '{"address":"[address]","port":443}'],
])('%s loses its address', (logLine, expectedLine) => {
  expect(redactAddresses(logLine)).toBe(expectedLine);
});

test.each(['at readChunks (fileRoutes.ts:51:11)', '{"time":1799635235000,"responseTime":1.25}', 'retry at 12:30:45'])(
  '%s is kept',
  (logLine) => {
    expect(redactAddresses(logLine)).toBe(logLine);
  },
);
