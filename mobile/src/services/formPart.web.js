export async function toFormPart({ uri, name, type }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}
