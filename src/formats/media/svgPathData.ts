// The lookaheads give each number one reading, so a mismatch cannot backtrack exponentially.
const NUMBER = String.raw`[\s,]*[+-]?(?:\d+\.\d*|\.\d+|\d+(?!\.))(?:[eE][+-]?\d+)?(?!\d)`;
const FLAG = String.raw`[\s,]*[01]`;

const COMMANDS = [
  '[Zz]',
  `[HhVv](?:${NUMBER})+`,
  `[MmLlTt](?:(?:${NUMBER}){2})+`,
  `[SsQq](?:(?:${NUMBER}){4})+`,
  `[Cc](?:(?:${NUMBER}){6})+`,
  `[Aa](?:(?:${NUMBER}){3}(?:${FLAG}){2}(?:${NUMBER}){2})+`,
];
const COMMAND_RUN = new RegExp(`(?:${COMMANDS.join('|')})[\\s,]*`, 'gy');

/** On other path data react-native-svg throws natively, beyond the reach of an error boundary. */
export function isValidPathData(pathData: string): boolean {
  const commands = pathData.trim();
  return (
    /^(?:[Mm]|$)/.test(commands) && commands.replace(COMMAND_RUN, '') === ''
  );
}
