declare module 'mapshaper' {
  const mapshaper: {
    /** Runs a command line on in-memory files and resolves to the output files by name. */
    applyCommands(commands: string, inputFiles: Record<string, unknown>): Promise<Record<string, Buffer | string>>;
  };
  export default mapshaper;
}
