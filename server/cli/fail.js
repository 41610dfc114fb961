const FILE_FAULTS = {
  ENOENT: 'There is no such file or folder',
  EACCES: 'Permission is denied for',
  ENOTDIR: 'A file is in the way of',
  EEXIST: 'A file is in the way of',
};

function describe(error) {
  if (error.path && FILE_FAULTS[error.code]) return `${FILE_FAULTS[error.code]}: ${error.path}`;
  if (error.code === 'EISDIR') return 'That is a folder, and a file is needed.';
  return String(error.message || error.code || error).replace(/\s*\n\s*/g, ' ');
}

/** Ends the command with its cause on one line. LOG_LEVEL=debug shows the whole error instead. */
export function fail(error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : describe(error));
  process.exit(1);
}
