import { isIP } from 'node:net';

/** An IPv4 address, or any run of hex digits and colons, which `isIP` then checks. */
const ADDRESS_CANDIDATE_PATTERN = /\b\d{1,3}(\.\d{1,3}){3}\b|(?<!\w)[\da-f]*(:[\da-f]*){2,}(?![\w.])/gi;
const PORT_PATTERN = /:\d+$/;

/** Socket errors name the peer's address, and libraries log them as they are. */
export function redactAddresses(logLine: string): string {
  return logLine.replace(ADDRESS_CANDIDATE_PATTERN, (candidate) =>
    isIP(candidate) || isIP(candidate.replace(PORT_PATTERN, '')) ? '[address]' : candidate,
  );
}
