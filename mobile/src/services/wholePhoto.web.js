/** An <img> draws what there is of a cut-off file, and converting would then hide the damage. */
export async function assertWholePhoto({ file }) {
  (await createImageBitmap(file)).close();
}
