/** Saves the file as a download. */
export async function shareJsonFile(name, json) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari starts reading only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A download is the user's own file: the page keeps no copy. */
export function removeSharedFiles() {}
